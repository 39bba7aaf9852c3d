import { say } from '../kit/language.ts';
import type { ConsolePage } from '../kit/page.ts';
import { AuditTrail } from './audit-trail.tsx';

export const systemPages: ConsolePage[] = [
  { path: '/audit-trail', title: say('작업 기록', 'Audit trail'), roles: ['admin'], Component: AuditTrail },
];
