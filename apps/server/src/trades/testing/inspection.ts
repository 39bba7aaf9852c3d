import { allChecksMet } from '@hanjeong/rules';
import { describe, expect, test } from 'vitest';
import { refusalOf, uploadPhoto, type TestServer } from '../../testing/index.ts';
import { handle, matchTrade, TRACKING } from '../../testing/trades.ts';
import { isQueued, statementOf } from './observe.ts';

export function testInspection(server: TestServer): void {
  describe('inspection', () => {
    test('acceptance check 4: a fail refunds in full, shows the reason and photos, and pays nothing', async () => {
      const trade = await matchTrade(server);
      await trade.through('receive');
      await trade.fail('Glue stains on the heel');
      const seen = await trade.asBuyer();
      expect(seen).toMatchObject({
        status: 'failed',
        refund: 203_000,
        inspection: { result: 'fail', reason: 'Glue stains on the heel' },
      });
      const [photo = ''] = seen.inspection?.photoUrls ?? [];
      expect((await fetch(server.url + photo)).status).toBe(200);
      expect((await fetch(server.url + photo.replace(/\?.*/, ''))).ok).toBe(false);
      expect(await statementOf(server, trade)).toEqual(['charged 203000 refunded 203000']);
      expect((await trade.seller.api.call('GET /me/payouts', {})).items).toEqual([]);
      expect(await trade.standing()).toMatchObject({ owed: 3_000, pendingPayout: 0, penaltyPoints: 0 });

      expect(await isQueued(trade, 'returns')).toBe(true);
      await trade.staff.api.call('POST /staff/trades/:id/return', { params: trade.params, body: TRACKING });
      expect(await isQueued(trade, 'returns')).toBe(false);
      expect(await trade.asSeller()).toMatchObject({
        returnStatus: 'shipped',
        returnTracking: TRACKING.number,
      });
    });

    test('an incomplete verdict is refused and changes nothing', async () => {
      const trade = await matchTrade(server);
      await trade.through('receive');
      const photoUrls = [await uploadPhoto(trade.staff)];
      for (const [problem, body] of [
        ['checks_unmet', { result: 'pass', checklist: { ...allChecksMet('sneakers'), size: false } }],
        ['unknown_check', { result: 'pass', checklist: { ...allChecksMet('sneakers'), seal: true } }],
        ['reason_missing', { result: 'fail', reason: ' ', photoUrls }],
        ['photo_missing', { result: 'fail', reason: 'Worn' }],
      ] as const) {
        const refusal = await refusalOf(
          trade.staff.api.call('POST /staff/trades/:id/inspection', { params: trade.params, body }),
        );
        expect(refusal).toMatchObject({ code: 'verdict_incomplete', problem });
      }
      expect(await trade.asBuyer()).toMatchObject({ status: 'inspecting', inspection: null });
    });

    test('staff cannot handle their own trade', async () => {
      const seller = await server.staff();
      const trade = await matchTrade(server, { seller });
      await trade.through('receive');
      const own = handle(trade, { ...trade, staff: seller });
      for (const request of [own.pass, own.fail, own.cancelAsStaff])
        expect(await refusalOf(request())).toMatchObject({ code: 'own_case' });
    });

    test('of two verdicts at once, one counts', async () => {
      const trade = await matchTrade(server);
      await trade.through('receive');
      const outcomes = await Promise.allSettled([trade.pass(), trade.pass(), trade.fail()]);
      expect(outcomes.filter(({ status }) => status === 'fulfilled')).toHaveLength(1);
    });
  });
}
