import { MAX_REQUEST_LENGTH, visibleLength } from '@hanjeong/rules';
import { useState } from 'react';
import { Button, Column, EmptyState, Field, TextButton } from '../../components/kit';
import { Sheet } from '../../components/kit/sheet';
import { useFormat } from '../../locales/format';
import { useProductsText } from '../../locales/products';
import { useShopText } from '../../locales/shop';
import { useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { toast } from '../../services/toast';
import { useUserId } from '../../stores/session';
import { clearedFilters, isNarrowed, useFilters, type FixedFilter } from './filters';

const MIN_REQUEST_LENGTH = 2;

function RequestSheet({ query, onClose }: { query: string; onClose: () => void }) {
  const t = useShopText();
  const format = useFormat();
  const [text, setText] = useState(query);
  const [problem, setProblem] = useState<string>();
  const request = useWrite('POST /product-requests', {
    onError: (error) => setProblem(format.error(error)),
    onSuccess() {
      onClose();
      toast.success(t('requested'));
    },
  });
  const send = () =>
    visibleLength(text.trim()) < MIN_REQUEST_LENGTH
      ? setProblem(t('requestShort'))
      : request.mutate({ body: { text } });
  return (
    <Sheet
      title={t('requestProduct')}
      onClose={onClose}
      isDirty={text !== '' && text !== query}
      footer={<Button label={t('sendRequest')} busy={request.isPending} onPress={send} />}
    >
      <Field
        label={t('requestWhat')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_REQUEST_LENGTH}
        returnKeyType="send"
        onSubmitEditing={send}
        error={problem}
      />
    </Sheet>
  );
}

export function NoResults({ fixed }: { fixed?: FixedFilter }) {
  const t = useShopText();
  const products = useProductsText();
  const navigation = useAppNavigation();
  const isGuest = useUserId() === null;
  const [filters, change] = useFilters();
  const [asking, setAsking] = useState(false);
  const ask = {
    label: t('requestProduct'),
    onPress: () => (isGuest ? navigation.navigate('SignIn') : setAsking(true)),
  };
  return (
    <Column>
      {isNarrowed(filters, fixed) ? (
        <>
          <EmptyState
            icon="funnel-outline"
            title={t('noMatches')}
            hint={t('noMatchesHint')}
            action={{ label: t('clearFilters'), onPress: () => change(clearedFilters(fixed)) }}
          />
          <TextButton {...ask} />
        </>
      ) : (
        <EmptyState
          icon="search-outline"
          title={products('nothingFound')}
          hint={products('tryOtherWords')}
          action={ask}
        />
      )}
      {asking && <RequestSheet query={filters.q ?? ''} onClose={() => setAsking(false)} />}
    </Column>
  );
}
