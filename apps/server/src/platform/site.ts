import type { Context } from './context.ts';

const NOT_SET = '샌드박스: 설정되지 않음 (sandbox: not set)';

export const LIVE_SITE_SETTINGS = ['PUBLIC_URL', 'CENTRE_ADDRESS', 'SUPPORT_CONTACT'] as const;

export function siteOf({ settings, mode }: Context) {
  const centreAddress =
    settings.CENTRE_ADDRESS ?? (mode === 'demo' ? '서울 성동구 예시로 1, 한정 검수센터 (데모)' : NOT_SET);
  return {
    mode,
    publicUrl: settings.PUBLIC_URL ?? `http://localhost:${settings.PORT}`,
    supportContact: settings.SUPPORT_CONTACT ?? 'support@hanjeong.example',
    centreAddress,
    warehouseAddress: settings.WAREHOUSE_ADDRESS ?? centreAddress,
  };
}
