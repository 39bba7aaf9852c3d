import { expect, test } from 'vitest';
import { readModelNumbers, readMoment, readWon } from './cells.ts';

test.each([
  '139000',
  '139,000원',
  '₩139,000',
  '\\139,000',
  'KRW 139 000',
  '139.000',
  '１３９０００',
  '139000.0',
  '139,000.00',
  '13.9만원',
  '13만 9천원',
])('%s is 139,000 won', (cell) => expect(readWon(cell)).toBe(139_000));

test.each(['$160', '160', '159.99', '1,299', '12,000 USD', '¥16,500', '16500円'])(
  '%s is not taken for won',
  (cell) => expect(() => readWon(cell)).toThrow('does not look like won'),
);

test.each(['free', '-139000', '1,39,000', '99999999999'])('%s is not a price', (cell) =>
  expect(() => readWon(cell)).toThrow('is not a price'),
);

test.each([
  '2023-06-15',
  '2023/06/15',
  '2023.6.15',
  '2023. 6. 15.',
  '2023년 6월 15일 (목)',
  '23년 6월 15일',
  '20230615',
  '6/15/2023',
  '15.06.2023',
  'June 15th, 2023',
  '15-Jun-23',
  '2023-06-15 00:00:00',
])('%s is 15 June 2023', (cell) => expect(readMoment(cell).day).toBe('2023-06-15'));

test('an ambiguous date is refused unless the order is given', () => {
  expect(() => readMoment('01/02/2024')).toThrow('ambiguous');
  expect(() => readMoment('23/06/15')).toThrow('ambiguous');
  expect(readMoment('01/02/2024', 'dmy').day).toBe('2024-02-01');
  expect(readMoment('23/06/15', 'ymd').day).toBe('2023-06-15');
  for (const cell of ['2023-02-30', '45092', '2023', '2023-06-15 25:00'])
    expect(() => readMoment(cell)).toThrow('not a date');
});

test.each([
  '2023-06-15 14:30',
  '2023. 6. 15. 오후 2:30:00',
  '6/15/2023 2:30 PM',
  '2023-06-15T05:30:00Z',
  '2023년 6월 15일 14시 30분',
])('%s is 14:30 KST', (cell) => expect(readMoment(cell).at).toEqual(new Date('2023-06-15T14:30+09:00')));

test('a slash separates model numbers, but not a region suffix', () => {
  expect(readModelNumbers('AB1-100/CD2-200')).toEqual(['AB1-100', 'CD2-200']);
  expect(readModelNumbers('MX12KH/A')).toEqual(['MX12KH/A']);
  expect(() => readModelNumbers('8.80E+12')).toThrow('rounded');
});
