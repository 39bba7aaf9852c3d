import type { Trade } from '@hanjeong/contract';
import { writtenPhone } from '@hanjeong/rules';

export function ShipTo({ address }: { address: Trade['address'] }) {
  if (!address) return '-';
  return (
    <>
      {address.recipient} ·{' '}
      <span style={{ whiteSpace: 'nowrap' }}>{writtenPhone(address.phone) ?? address.phone}</span>
      <br />({address.postcode}) {address.line1} {address.line2}
    </>
  );
}
