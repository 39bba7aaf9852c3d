const MOBILE = /^(010)(\d{4})(\d{4})$|^(01[16-9])(\d{3,4})(\d{4})$/;
const FIXED_LINE = /^(02|0[3-6][1-5]|070|050\d)(\d{3,4})(\d{4})$/;

/** The digits as dialled inside Korea. Contact lists add direction marks and other dashes, and some keypads wide digits. */
const nationalDigits = (typed: string): string =>
  typed
    .normalize('NFKC')
    .replace(/[\s().\u2010-\u2015\u202A-\u202E-]/g, '')
    .replace(/^(\+|00)?820?/, '0');

/** A Korean mobile number in E.164, or null. */
export function mobileNumber(typed: string): string | null {
  const digits = nationalDigits(typed);
  return MOBILE.test(digits) ? `+82${digits.slice(1)}` : null;
}

/** A Korean mobile or fixed-line number as people write it, such as 010-1234-5678, or null. */
export function writtenPhone(typed: string): string | null {
  const digits = nationalDigits(typed);
  const groups = MOBILE.exec(digits) ?? FIXED_LINE.exec(digits);
  return groups && groups.slice(1).filter(Boolean).join('-');
}
