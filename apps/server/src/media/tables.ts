export type Visibility = 'unattached' | 'public' | 'private' | 'discarded';

declare module '../platform/database/tables.ts' {
  interface Tables {
    photos: {
      id: string;
      ownerId: string | null;
      visibility: Visibility;
      width: number;
      height: number;
      colour: string;
      createdAt: Date;
    };
  }
}
