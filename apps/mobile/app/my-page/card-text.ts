const digitsOf = (typed: string) => typed.replace(/\D/g, '');

export const groupCardNumber = (typed: string): string =>
  digitsOf(typed)
    .slice(0, 19)
    .replace(/\d{4}(?=\d)/g, '$& ');

/** Gives MM/YY, also from the MM/YYYY that autofill writes. */
export const shapeExpiry = (typed: string): string =>
  digitsOf(typed)
    .replace(/^(\d\d)20(\d\d)$/, '$1$2')
    .slice(0, 4)
    .replace(/^\d\d(?=\d)/, '$&/');
