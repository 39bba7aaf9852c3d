import type { Address } from '@hanjeong/contract';

export const postalAddress = ({
  postcode,
  line1,
  line2,
}: Pick<Address, 'postcode' | 'line1' | 'line2'>): string => `(${postcode}) ${line1} ${line2}`.trim();
