import { MAX_REQUEST_LINES, MAX_REQUEST_UNITS } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Checkbox, EmptyState, Inline, Notice, Screen } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { ProductPicker } from '../../components/shop/product-picker';
import { UnsettledRequest } from '../../components/unsettled-request';
import { useCommonText } from '../../locales/common';
import { useStorageText } from '../../locales/storage';
import { useRead } from '../../services/api';
import { useKeyedSend } from '../../services/keyed-send';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { RequestItem, type Quantities } from './request-item';
import { RequestSteps } from './request-steps';
import { RequestTerms } from './request-terms';

export default function RequestScreen({ route: { params } }: ScreenProps<'StorageRequest'>) {
  const t = useStorageText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const [products, setProducts] = useState<Record<string, Quantities>>(
    params?.productId ? { [params.productId]: params.size ? { [params.size]: 1 } : {} } : {},
  );
  const [step, setStep] = useState<'stepItems' | 'stepTerms'>('stepItems');
  const [picking, setPicking] = useState(false);
  const [agreed, setAgreed] = useState(false);
  const address = useRead('GET /addresses', {}).data?.items[0];

  const items = Object.entries(products)
    .flatMap(([productId, quantities]) =>
      Object.entries(quantities).map(([size, quantity]) => ({ productId, size, quantity })),
    )
    .filter(({ quantity }) => quantity > 0);
  const count = items.reduce((sum, { quantity }) => sum + quantity, 0);
  const isTooMuch = count > MAX_REQUEST_UNITS || items.length > MAX_REQUEST_LINES;

  const toItems = () => setStep('stepItems');
  const request = useKeyedSend<'POST /storage-requests'>({
    intent: 'request-storage',
    link: '/storage/new',
    refetches: ['GET /storage-units'],
    onSuccess: ({ answer }) => leaveBy(() => navigation.replace('StorageShipment', { requestId: answer.id })),
  });
  const { leaveBy } = useDiscardGuard(
    count > 0 && !request.pending,
    step === 'stepTerms' ? toItems : undefined,
  );

  // Also after a restart, an unanswered request is settled before another can be made.
  if (step === 'stepTerms' || request.pending) {
    return (
      <Screen
        title={t('request')}
        footer={
          request.unsettled ? (
            <UnsettledRequest request={request.unsettled} />
          ) : (
            <>
              <Checkbox label={t('agree')} value={agreed} onChange={setAgreed} />
              <Inline>
                <Button label={t('previous')} tone="neutral" onPress={toItems} />
                <Button
                  label={t('getLabel')}
                  detail={t('units', { count })}
                  grow
                  disabled={!agreed || !address}
                  busy={request.busy}
                  onPress={() => request.send('POST /storage-requests', { body: { items } })}
                />
              </Inline>
            </>
          )
        }
      >
        <RequestSteps current="stepTerms" />
        <RequestTerms address={address} />
      </Screen>
    );
  }
  return (
    <Screen
      title={t('request')}
      footer={
        <Button
          label={common('next')}
          detail={count > 0 ? t('units', { count }) : undefined}
          disabled={count === 0 || isTooMuch}
          onPress={() => setStep('stepTerms')}
        />
      }
    >
      <RequestSteps current={step} />
      {Object.entries(products).map(([productId, quantities]) => (
        <RequestItem
          key={productId}
          productId={productId}
          quantities={quantities}
          onChange={(changed) => setProducts({ ...products, [productId]: changed })}
          onRemove={() =>
            setProducts(Object.fromEntries(Object.entries(products).filter(([id]) => id !== productId)))
          }
        />
      ))}
      {isTooMuch && (
        <Notice tone="danger" text={t('tooMany', { lines: MAX_REQUEST_LINES, units: MAX_REQUEST_UNITS })} />
      )}
      {Object.keys(products).length === 0 ? (
        <EmptyState
          icon="cube-outline"
          title={t('noItems')}
          hint={t('noItemsHint')}
          action={{ label: t('addProduct'), onPress: () => setPicking(true) }}
        />
      ) : (
        <Button label={t('addProduct')} icon="add" kind="tinted" onPress={() => setPicking(true)} />
      )}
      {picking && (
        <ProductPicker
          title={t('addProduct')}
          onClose={() => setPicking(false)}
          onPick={({ id }) => {
            setProducts({ ...products, [id]: products[id] ?? {} });
            setPicking(false);
          }}
        />
      )}
    </Screen>
  );
}
