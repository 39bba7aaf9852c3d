import type { Trade } from '@hanjeong/contract';

export function ShipTo({ address }: { address: Trade['address'] }) {
  if (!address) return '-';
  return (
    <>
      {address.recipient} {address.phone}
      <br />({address.postcode}) {address.line1} {address.line2}
    </>
  );
}
