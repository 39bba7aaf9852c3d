import fc from 'fast-check';
import { expect, test } from 'vitest';
import { after, DAY } from '../time.ts';
import { cleanTrackingNumber, hasOddLength, trackingUrl } from './carriers.ts';
import { addPoints, BAN_POINTS, standingAt, type Standing } from './penalties.ts';
import { TRADE_MOVES, tradePath } from './states.ts';

const START = new Date('2027-03-10T05:00:00Z');

test('a seller is banned exactly while they hold three points or more', () => {
  const event = fc.record({ days: fc.integer({ min: 0, max: 70 }), points: fc.constantFrom(1, 1, 1, -1) });
  fc.assert(
    fc.property(fc.array(event, { maxLength: 30 }), (events) => {
      let standing: Standing = { penaltyPoints: 0, bannedUntil: null };
      let now = START;
      for (const { days, points } of events) {
        now = after(now, days * DAY);
        standing = addPoints(standing, points, now);
        expect(standing.penaltyPoints).toBeGreaterThanOrEqual(0);
        expect((standing.bannedUntil ?? now) > now).toBe(standing.penaltyPoints >= BAN_POINTS);
      }
    }),
    { seed: 7 },
  );
});

test('points earned during a ban do not lengthen it, and three more start the next', () => {
  const bannedUntil = after(START, 30 * DAY);
  expect(addPoints({ penaltyPoints: 3, bannedUntil }, 1, after(START, DAY))).toEqual({
    penaltyPoints: 4,
    bannedUntil,
  });
  expect(standingAt({ penaltyPoints: 4, bannedUntil }, bannedUntil)).toEqual({
    penaltyPoints: 1,
    bannedUntil: null,
  });
  expect(standingAt({ penaltyPoints: 6, bannedUntil }, bannedUntil)).toEqual({
    penaltyPoints: 3,
    bannedUntil: after(START, 60 * DAY),
  });
});

test('both paths end in delivery, and nothing leaves an ended trade', () => {
  expect(tradePath(false)).toEqual([
    'awaiting_shipment',
    'to_center',
    'inspecting',
    'passed',
    'shipping_to_buyer',
    'delivered',
  ]);
  expect(tradePath(true)).toEqual(['shipping_to_buyer', 'delivered']);
  const left = Object.values(TRADE_MOVES).flatMap(({ from }) => from);
  for (const ended of ['delivered', 'failed', 'cancelled']) expect(left).not.toContain(ended);
});

test('a tracking number loses its spaces and dashes, and only known carriers judge its length', () => {
  expect(cleanTrackingNumber(' ee 1234–5678-9kr\n')).toBe('EE123456789KR');
  expect([
    hasOddLength('cj', '1234-5678-9012'),
    hasOddLength('cj', '123'),
    hasOddLength('other', '1'),
  ]).toEqual([false, true, false]);
  expect(trackingUrl('other', '1')).toBeNull();
});
