import { useReleasePartText } from '../../locales/release-parts';
import { queryClient, useRead, useWrite } from '../../services/api';
import { haptics } from '../../services/haptics';
import { useAppNavigation } from '../../services/navigation';
import { useUserId } from '../../stores/session';
import { Button } from '../kit';

/** Following a brand notifies of its new releases. */
export function FollowBrandButton({ brandId }: { brandId: string }) {
  const t = useReleasePartText();
  const navigation = useAppNavigation();
  const isMember = useUserId() !== null;
  const params = { id: brandId };
  const known = useRead('GET /me/followed-brands/:id', { params }, { enabled: isMember });
  const change = useWrite('PUT /me/followed-brands/:id', {
    refetches: ['GET /me/followed-brands'],
    onSuccess: (answer) => queryClient.setQueryData(['GET /me/followed-brands/:id', { params }], answer),
  });
  const following = change.isPending ? change.variables.body.following : (known.data?.following ?? false);

  function press() {
    if (!isMember) return navigation.navigate('SignIn');
    haptics.tap();
    if (!change.isPending) change.mutate({ params, body: { following: !following } });
  }

  return (
    <Button
      compact
      kind="tinted"
      tone={following ? 'neutral' : 'green'}
      icon={following ? 'checkmark' : 'notifications-outline'}
      label={t(following ? 'following' : 'follow')}
      onPress={press}
    />
  );
}
