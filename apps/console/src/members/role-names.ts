import type { StaffRole } from '@hanjeong/rules';
import { say } from '../kit/language.ts';

export const ROLE_NAMES: Record<StaffRole, string> = {
  admin: say('관리자', 'Admin'),
  inspector: say('검수', 'Inspector'),
  operations: say('운영', 'Operations'),
  finance: say('재무', 'Finance'),
  editor: say('상품·발매 편집', 'Editor'),
  moderator: say('스타일 관리', 'Moderator'),
};
