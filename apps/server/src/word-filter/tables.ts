export {};

declare module '../platform/database/tables.ts' {
  interface Tables {
    blockedWords: { id: string; word: string };
  }
}
