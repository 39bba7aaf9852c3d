import type { Card } from '@hanjeong/contract';
import { MAX_CARDS } from '@hanjeong/rules';
import { Button, confirm, EmptyState, Loaded, Screen, TextButton } from '../../components/kit';
import { describeCard } from '../../components/trading/account-rows';
import { useDetailsText } from '../../locales/checkout-details';
import { useRead, useWrite } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { useCheckoutChoice } from '../../stores/checkout-choice';
import { SavedChoice } from './saved-choice';

function SavedCard({ card, picking }: { card: Card; picking: boolean }) {
  const t = useDetailsText();
  const navigation = useAppNavigation();
  const { id, isDefault, activeBids: count } = card;
  const named = { what: describeCard(card) };
  const chosenId = useCheckoutChoice(({ cardId }) => cardId);
  const makeDefault = useWrite('PUT /me/cards/:id/default', { refetches: ['GET /me/cards'] });
  const remove = useWrite('DELETE /me/cards/:id', {
    refetches: ['GET /me/cards'],
    onSuccess: () => chosenId === id && useCheckoutChoice.setState({ cardId: null }),
  });
  const askToRemove = async () => {
    const text = count > 0 ? t('bidsKeepCard', { count }) : undefined;
    if (await confirm({ title: t('removeCard', named), text, confirmLabel: t('remove'), tone: 'danger' }))
      remove.mutate({ params: { id } });
  };
  const choose = () => {
    useCheckoutChoice.setState({ cardId: id });
    navigation.goBack();
  };
  return (
    <SavedChoice
      icon="card"
      title={named.what}
      lines={count > 0 ? [t('usedByBids', { count })] : []}
      isDefault={isDefault}
      pick={picking ? { chosen: chosenId ? chosenId === id : isDefault, onPress: choose } : undefined}
      actions={
        <>
          {!isDefault && (
            <TextButton
              label={t('makeDefault')}
              aria-label={t('makeNamedDefault', named)}
              onPress={() => makeDefault.mutate({ params: { id } })}
            />
          )}
          <TextButton
            label={t('remove')}
            aria-label={t('removeNamed', named)}
            colour="danger"
            onPress={askToRemove}
          />
        </>
      }
    />
  );
}

export default function CardsScreen({ route }: ScreenProps<'Cards'>) {
  const t = useDetailsText();
  const navigation = useAppNavigation();
  // The count of bids must be fresh, since the warning before a removal rests on it.
  const cards = useRead('GET /me/cards', {}, { staleTime: 0 });
  const picking = route.params?.pick === 'yes';
  const isFull = (cards.data?.items.length ?? 0) >= MAX_CARDS;
  return (
    <Screen
      title={t(picking ? 'pickCard' : 'cards')}
      onRefresh={cards.refetch}
      footer={
        !isFull && <Button label={t('addCard')} icon="add" onPress={() => navigation.navigate('CardForm')} />
      }
    >
      <Loaded query={cards}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState icon="card-outline" title={t('noCards')} hint={t('noCardsHint')} />
          ) : (
            items.map((card) => <SavedCard key={card.id} card={card} picking={picking} />)
          )
        }
      </Loaded>
    </Screen>
  );
}
