import { expect, test } from 'vitest';
import { mobileNumber, writtenPhone } from './phones.ts';

test.each([
  '010-1234-5678',
  '01012345678',
  ' 010 1234 5678 ',
  '010.1234.5678',
  '+82 10 1234 5678',
  '+82-010-1234-5678',
  '+82 (0)10-1234-5678',
  '821012345678',
  '０１０－１２３４－５６７８',
  '\u202A+82 10\u20111234\u20115678\u202C',
])('%s is one mobile number', (typed) => {
  expect(mobileNumber(typed)).toBe('+821012345678');
  expect(writtenPhone(typed)).toBe('010-1234-5678');
});

test.each(['', '010-1234-567', '010-1234-56789', '+1 415 555 0100', '010-1234-5678x', '1012345678'])(
  '"%s" is no Korean number',
  (typed) => {
    expect(mobileNumber(typed)).toBeNull();
    expect(writtenPhone(typed)).toBeNull();
  },
);

test('a fixed line can take a parcel but not a code', () => {
  expect(['0212345678', '031 123 4567', '050412345678'].map(writtenPhone)).toEqual([
    '02-1234-5678',
    '031-123-4567',
    '0504-1234-5678',
  ]);
  expect(mobileNumber('02-1234-5678')).toBeNull();
});
