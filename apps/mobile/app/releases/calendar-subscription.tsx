import { Linking } from 'react-native';
import { Band, Button, confirm, Loaded, Skeleton, Text, TextButton } from '../../components/kit';
import { useReleaseText } from '../../locales/releases';
import { absoluteUrl, useRead, useWrite } from '../../services/api';
import { copyText } from '../../services/clipboard';
import { toast } from '../../services/toast';

function Subscribed({ url }: { url: string }) {
  const t = useReleaseText();
  const revoke = useWrite('DELETE /me/release-calendar', { refetches: ['GET /me/release-calendar'] });
  const subscribe = () =>
    Linking.openURL(url.replace(/^https?/, 'webcal')).catch(() => toast.info(t('noCalendarApp')));

  async function askToRevoke() {
    const question = { title: t('revokeTitle'), text: t('revokeText'), confirmLabel: t('revokeConfirm') };
    if (await confirm({ ...question, tone: 'danger' })) revoke.mutate({});
  }

  return (
    <>
      <Button label={t('addToCalendar')} icon="calendar-outline" onPress={subscribe} />
      <Button label={t('copyCalendar')} icon="copy-outline" kind="tinted" onPress={() => copyText(url)} />
      <Text variant="caption" colour="secondary">
        {t('calendarPrivate')}
      </Text>
      <TextButton label={t('revoke')} colour="danger" disabled={revoke.isPending} onPress={askToRevoke} />
    </>
  );
}

export function CalendarSubscription() {
  const t = useReleaseText();
  const link = useRead('GET /me/release-calendar', {});
  const make = useWrite('PUT /me/release-calendar', { onSuccess: () => link.refetch() });
  return (
    <Band title={t('calendar')}>
      <Text>{t('calendarText')}</Text>
      <Loaded query={link} skeleton={<Skeleton height={52} />}>
        {({ path }) =>
          path ? (
            <Subscribed url={absoluteUrl(path)} />
          ) : (
            <Button
              label={t('makeCalendar')}
              kind="tinted"
              busy={make.isPending}
              onPress={() => make.mutate({})}
            />
          )
        }
      </Loaded>
    </Band>
  );
}
