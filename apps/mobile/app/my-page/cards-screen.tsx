import { MAX_CARDS } from '@hanjeong/rules';
import { describeCard } from '../../components/trading/account-rows';
import { useDetailsText } from '../../locales/checkout-details';
import { useRead, useWrite } from '../../services/api';
import { useAppNavigation, type ScreenProps } from '../../services/navigation';
import { dropChoice } from '../../stores/checkout-choice';
import { SavedChoice } from './saved-choice';
import { SavedList } from './saved-list';

export default function CardsScreen({ route }: ScreenProps<'Cards'>) {
  const t = useDetailsText();
  const { navigate } = useAppNavigation();
  const picking = route.params?.pick === 'yes';
  // The count of bids must be fresh, since the warning before a removal rests on it.
  const cards = useRead('GET /me/cards', {}, { staleTime: 0 });
  const makeDefault = useWrite('PUT /me/cards/:id/default', { refetches: ['GET /me/cards'] });
  const remove = useWrite('DELETE /me/cards/:id', {
    refetches: ['GET /me/cards'],
    onSuccess: (_, { params }) => dropChoice('cardId', params.id),
  });
  return (
    <SavedList
      title={t(picking ? 'pickCard' : 'cards')}
      query={cards}
      add={{ label: t('addCard'), onPress: () => navigate('CardForm') }}
      limit={MAX_CARDS}
      empty={{ icon: 'card-outline', title: t('noCards'), hint: t('noCardsHint') }}
    >
      {(card) => {
        const { id, activeBids: count } = card;
        const what = describeCard(card);
        return (
          <SavedChoice
            slot="cardId"
            item={card}
            icon="card"
            title={what}
            lines={count > 0 ? [t('usedByBids', { count })] : []}
            spokenName={what}
            picking={picking}
            removal={{
              title: t('removeCard', { what }),
              text: count > 0 ? t('bidsKeepCard', { count }) : undefined,
            }}
            onMakeDefault={() => makeDefault.mutate({ params: { id } })}
            onRemove={() => remove.mutate({ params: { id } })}
          />
        );
      }}
    </SavedList>
  );
}
