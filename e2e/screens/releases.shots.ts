import type { Client } from '@hanjeong/client';
import type { ReleaseEvent } from '@hanjeong/contract';
import { addDays, kstDay } from '@hanjeong/rules';
import { press } from '../support/browser.ts';
import type { Shot } from './shot.ts';

const releaseThat = (fits: (release: ReleaseEvent) => unknown) => async (api: Client) => {
  const today = kstDay(new Date());
  const { items } = await api.call('GET /releases', {
    query: { from: addDays(today, -14), to: addDays(today, 14) },
  });
  return `/releases/${items.find(fits)?.id}`;
};

export default [
  { name: 'releases', as: 'buyer', path: '/releases' },
  {
    name: 'releases-next-week',
    path: '/releases',
    prepare: (page, say) => press(page, say('다음 주', 'Later week')),
  },
  { name: 'releases-brands', path: '/releases', prepare: (page, say) => press(page, say('브랜드', 'Brand')) },
  {
    name: 'releases-mine',
    as: 'buyer',
    path: '/releases',
    prepare: (page, say) => press(page, say('내 알림', 'My alerts'), 'checkbox'),
  },
  { name: 'release-moved', as: 'buyer', path: releaseThat(({ moved }) => moved) },
  {
    name: 'release-lost',
    as: 'buyer',
    path: releaseThat(({ outcome }) => outcome === 'lost'),
    prepare: (page, say) =>
      page.getByText(say('발매가 대비', 'Against retail')).last().scrollIntoViewIfNeeded(),
  },
  { name: 'release-cancelled', path: releaseThat(({ status }) => status === 'cancelled') },
  { name: 'release-settings', as: 'buyer', path: '/release-settings' },
  { name: 'console-release-import', as: 'staff', path: '/release-import' },
  { name: 'console-releases', as: 'staff', path: '/releases' },
  {
    name: 'console-release-form',
    as: 'staff',
    path: '/releases',
    prepare: (page, say) => press(page, say('새 발매', 'New release')),
  },
] satisfies Shot[];
