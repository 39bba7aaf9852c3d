import type { Checklist } from '@hanjeong/rules';

declare module '../platform/database/tables.ts' {
  interface Tables {
    inspections: {
      id: string;
      tradeId: string | null;
      storageUnitId: string | null;
      inspectorId: string;
      result: 'pass' | 'fail';
      checklist: Json<Checklist>;
      reason: string | null;
      photoUrls: string[];
      inspectedAt: Date;
    };
  }
}
