export const MAX_BIO_LENGTH = 150;
export const MAX_ADDRESSES = 20;
export const MAX_RECIPIENT_LENGTH = 40;
export const MAX_ADDRESS_LINE_LENGTH = 100;

export const isPostcode = (typed: string): boolean => /^\d{5}$/.test(typed.trim());
