import type { Notification } from '@hanjeong/contract';
import { Column, IconButton, IconCircle, Inline, Text, themedStyles, Touchable } from '../../components/kit';
import { GUTTER, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useNotificationText } from '../../locales/notifications';
import { markRead, openNotification } from './inbox';
import { TYPE_LOOKS } from './types';

export function NotificationRow({ notification }: { notification: Notification }) {
  const t = useNotificationText();
  const format = useFormat();
  const styles = useStyles();
  const { type, title, body, read, createdAt } = notification;
  const { icon, tone } = TYPE_LOOKS[type];
  const ago = format.ago(createdAt);
  return (
    <Inline gap="xs" align="flex-start" style={[styles.row, !read && styles.unread]}>
      <Touchable
        aria-label={[!read && t('unread'), title, body, t(type), ago].filter(Boolean).join(', ')}
        onPress={() => openNotification(notification)}
        style={styles.main}
      >
        <Column style={styles.disc}>
          <IconCircle name={icon} tone={tone} />
        </Column>
        <Column gap="xs" grow>
          <Text variant="body" weight={read ? 'regular' : 'bold'}>
            {title}
          </Text>
          <Text colour={read ? 'secondary' : 'text'}>{body}</Text>
          <Text variant="caption" colour="secondary">{`${t(type)} · ${ago}`}</Text>
        </Column>
      </Touchable>
      {!read && (
        <IconButton
          icon="ellipse"
          size={10}
          colour="green"
          label={t('markOne', { title })}
          onPress={() => markRead(notification)}
          style={styles.dot}
        />
      )}
    </Inline>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { backgroundColor: colours.card, borderBottomWidth: 1, borderBottomColor: colours.divider },
  unread: { backgroundColor: colours.greenTint },
  main: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACE.m, padding: GUTTER },
  // Keeps a green circle apart from the green of an unread row.
  disc: { borderRadius: 22, borderWidth: 2, borderColor: colours.card },
  dot: { marginTop: SPACE.xs, marginLeft: -GUTTER },
}));
