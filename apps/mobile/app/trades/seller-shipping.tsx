import type { Trade, TrackingInput } from '@hanjeong/contract';
import { canMove, RETURN_SHIPPING_FEE } from '@hanjeong/rules';
import { useState } from 'react';
import {
  Button,
  Card,
  Column,
  CopyRow,
  Divider,
  Icon,
  Inline,
  SectionHeading,
  Text,
} from '../../components/kit';
import { TrackingForm } from '../../components/trades/tracking-form';
import { TrackingRow } from '../../components/trades/tracking-row';
import { useCommonText } from '../../locales/common';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { useSite, useWrite } from '../../services/api';
import { toast } from '../../services/toast';
import { showTrade } from './show-trade';

const PACKING_RULES = ['packOuterBox', 'packNoTape', 'packEverything', 'packNumber'] as const;

function WhereToShip({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const site = useSite();
  return (
    <Card>
      <SectionHeading title={t('whereToShip')} />
      {site && <CopyRow label={t('centreAddress')} value={site.centreAddress} />}
      <CopyRow label={t('parcelNumber')} value={trade.number} />
      <Divider />
      <Column gap="s">
        <Text variant="cardTitle">{t('packing')}</Text>
        {PACKING_RULES.map((rule) => (
          <Inline key={rule} align="flex-start">
            <Icon name="checkmark" size={18} colour="green" />
            <Text colour="secondary" grow>
              {t(rule)}
            </Text>
          </Inline>
        ))}
      </Column>
    </Card>
  );
}

function EnterTracking({
  tradeId,
  initial,
  onSaved,
}: {
  tradeId: string;
  initial?: TrackingInput;
  onSaved: () => void;
}) {
  const t = useTradeText();
  const save = useWrite('PUT /trades/:id/tracking', {
    refetches: ['GET /trades/:id'],
    onSuccess(trade) {
      showTrade(trade);
      toast.success(t('trackingSaved'));
      onSaved();
    },
  });
  return (
    <TrackingForm
      initial={initial}
      busy={save.isPending}
      onSubmit={(body) => save.mutate({ params: { id: tradeId }, body })}
    />
  );
}

export function InboundParcel({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const common = useCommonText();
  const [correcting, setCorrecting] = useState(false);
  const { id, status, inboundCarrier: carrier, inboundTracking: number } = trade;
  const entered = carrier && number ? { carrier, number } : undefined;
  const mayEnter = canMove(status, 'enterTracking');
  const stopCorrecting = () => setCorrecting(false);
  if (mayEnter && (!entered || correcting)) {
    return (
      <Card>
        <SectionHeading title={t(entered ? 'correctTracking' : 'enterTracking')} />
        <EnterTracking tradeId={id} initial={entered} onSaved={stopCorrecting} />
        {entered && <Button label={common('cancel')} tone="neutral" onPress={stopCorrecting} />}
      </Card>
    );
  }
  if (!entered) return null;
  return (
    <Card>
      <SectionHeading title={t('toCentre')} />
      <TrackingRow {...entered}>
        {mayEnter && (
          <Button
            label={t('correctTracking')}
            tone="neutral"
            compact
            grow
            onPress={() => setCorrecting(true)}
          />
        )}
      </TrackingRow>
    </Card>
  );
}

/** What a seller has to do. The address stays after tracking is entered, since many book the parcel before packing it. */
export function ShippingSteps({ trade }: { trade: Trade }) {
  const where = <WhereToShip trade={trade} />;
  return (
    <>
      {!trade.trackedAt && where}
      <InboundParcel trade={trade} />
      {trade.trackedAt ? where : null}
    </>
  );
}

export function ReturnCard({ trade: { returnCarrier: carrier, returnTracking: number } }: { trade: Trade }) {
  const t = useTradeText();
  const format = useFormat();
  return (
    <Card>
      <SectionHeading
        title={t('returnToYou')}
        hint={t('returnFee', { fee: format.won(RETURN_SHIPPING_FEE) })}
      />
      {carrier && number ? (
        <TrackingRow carrier={carrier} number={number} />
      ) : (
        <Text>{t('returnPreparing')}</Text>
      )}
    </Card>
  );
}
