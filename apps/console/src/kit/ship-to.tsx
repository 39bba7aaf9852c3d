import type { Trade } from '@hanjeong/contract';
import { writtenPhone } from '@hanjeong/rules';

export function ShipTo({ address }: { address: Trade['address'] }) {
  if (!address) return '-';
  return (
    <>
      {address.recipient} · {writtenPhone(address.phone) ?? address.phone}
      <br />({address.postcode}) {address.line1} {address.line2}
    </>
  );
}
