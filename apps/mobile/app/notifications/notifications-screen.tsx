import type { NotificationType } from '@hanjeong/contract';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Chip, Column, IconButton, Rail, Screen, TextButton } from '../../components/kit';
import { PagedList } from '../../components/kit/paged-list';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useNotificationText } from '../../locales/notifications';
import { usePages, useRead, useWrite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { refetchInbox } from './inbox';
import { NotificationRow } from './notification-row';
import { TYPES } from './types';

export default function NotificationsScreen() {
  const t = useNotificationText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  const [type, setType] = useState<NotificationType>();
  const pages = usePages('GET /notifications', { query: { type } });
  const unread = useRead('GET /notifications/unread', {}).data;
  const markAll = useWrite('POST /notifications/read', { onSuccess: refetchInbox });
  const unreadOf = (shown?: NotificationType) => (shown ? unread?.byType[shown] : unread?.total);
  return (
    <Screen
      title={t('title')}
      layout="fixed"
      actions={
        <>
          <TextButton
            label={t('markAll')}
            disabled={!unreadOf(type)}
            onPress={() => markAll.mutate({ query: { type } })}
          />
          <IconButton
            icon="settings-outline"
            label={t('settings')}
            onPress={() => navigation.navigate('NotificationSettings')}
          />
        </>
      }
    >
      <Column style={styles.filters}>
        <Rail>
          {[undefined, ...TYPES].map((shown) => (
            <Chip
              key={shown ?? 'all'}
              label={[shown ? t(shown) : common('all'), unreadOf(shown)].filter(Boolean).join(' ')}
              chosen={shown === type}
              onPress={() => setType(shown)}
            />
          ))}
        </Rail>
      </Column>
      <PagedList
        key={type}
        pages={{ ...pages, refetch: refetchInbox }}
        renderItem={(notification) => <NotificationRow notification={notification} />}
        empty={{ icon: 'notifications-outline', title: t('empty'), hint: t('emptyHint') }}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ filters: { paddingVertical: SPACE.xs } });
