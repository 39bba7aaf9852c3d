import fc from 'fast-check';
import { expect, test } from 'vitest';
import { priceProblem } from '../prices.ts';
import { isWebLink, phaseOf, remindersOf, suggestedAsk, suggestedBid, weekStartOf } from './index.ts';

const at = (time: string) => new Date(`2027-03-10T${time}+09:00`);
const raffle = {
  status: 'published',
  drawType: 'raffle',
  day: '2027-03-10',
  startsAt: at('10:00'),
  closesAt: at('12:00'),
  resultsAt: at('14:00'),
} as const;

test.each([
  ['09:59:59', 'upcoming'],
  ['10:00', 'open'],
  ['11:29:59', 'open'],
  ['11:30', 'closing'],
  ['12:00', 'closed'],
  ['14:00', 'results'],
])('at %s a raffle is %s', (time, phase) => {
  expect(phaseOf(raffle, at(time))).toBe(phase);
});

test('without a closing time a release lasts its KST day', () => {
  const open = { ...raffle, closesAt: null, resultsAt: null };
  expect(phaseOf(open, at('23:59:59'))).toBe('open');
  expect(phaseOf({ ...open, startsAt: null }, at('23:59:59'))).toBe('unannounced');
  expect(phaseOf(open, at('24:00'))).toBe('closed');
});

test('a short raffle is reminded of halfway, not before it opens', () => {
  const times = remindersOf({ ...raffle, closesAt: at('10:20') }).map((reminder) => reminder.at);
  expect(times).toEqual([at('09:30'), at('10:10'), at('14:00')]);
});

test('a week runs from Monday to Sunday', () => {
  expect(['2026-12-28', '2027-01-03', '2027-01-04'].map(weekStartOf)).toEqual([
    '2026-12-28',
    '2026-12-28',
    '2027-01-04',
  ]);
});

test('only http and https are links', () => {
  expect(['https://example.com/드로우?a=1', 'HTTP://example.com'].every(isWebLink)).toBe(true);
  expect(
    [
      'javascript:1',
      'intent://a',
      '//example.com',
      'https://',
      'https://a.example@b.example',
      'https://a\nb',
    ].some(isWebLink),
  ).toBe(false);
});

test('a suggested price is always one that can be entered', () => {
  const amount = fc.option(fc.integer({ min: 0, max: 200_000_000 }));
  fc.assert(
    fc.property(fc.record({ releasePrice: amount, lowestAsk: amount, highestBid: amount }), (market) =>
      [suggestedBid(market), suggestedAsk(market)].every((price) => price === null || !priceProblem(price)),
    ),
    { seed: 1 },
  );
  const market = { releasePrice: 139_000, lowestAsk: 200_000, highestBid: 180_000 };
  expect([suggestedBid(market), suggestedAsk(market)]).toEqual([181_000, 199_000]);
});
