import type { KstDay } from '@hanjeong/rules';

declare module '../platform/database/tables.ts' {
  interface Tables {
    holidays: { day: KstDay; name: string };
  }
}
