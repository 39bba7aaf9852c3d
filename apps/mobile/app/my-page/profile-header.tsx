import type { User } from '@hanjeong/contract';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Avatar,
  Badge,
  Button,
  Column,
  Icon,
  Inline,
  Skeleton,
  Text,
  themedStyles,
  Touchable,
} from '../../components/kit';
import { Bell } from '../../components/notifications/bell';
import { GUTTER, SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useMyPageText } from '../../locales/my-page';
import { useMe } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { useOnline } from '../../stores/connection';
import { useUserId } from '../../stores/session';
import { contactOf } from './contact';

const AVATAR = 72;

function Profile({ me }: { me?: User }) {
  const t = useMyPageText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const online = useOnline();
  return (
    <Touchable
      aria-label={[
        me ? me.nickname : !online && t('profileOffline'),
        me && contactOf(me),
        me?.isStorageSeller && t('storageSeller'),
        t('editProfile'),
      ]
        .filter(Boolean)
        .join(', ')}
      onPress={() => navigation.navigate('EditProfile')}
      style={styles.profile}
    >
      <View style={styles.avatar}>
        <Avatar url={me?.photoUrl ?? null} size={AVATAR} />
        <View style={styles.camera}>
          <Icon name="camera" size={14} colour="onAccent" />
        </View>
      </View>
      {me ? (
        <Column gap="xs" grow>
          <Text variant="productName" numberOfLines={2}>
            {me.nickname}
          </Text>
          <Text colour="secondary" numberOfLines={1}>
            {contactOf(me)}
          </Text>
          {me.isStorageSeller && <Badge label={t('storageSeller')} tone="blue" icon="flash" />}
        </Column>
      ) : !online ? (
        <Text colour="secondary" grow>
          {t('profileOffline')}
        </Text>
      ) : (
        <Column gap="s" grow>
          <Skeleton width="50%" height={22} />
          <Skeleton width="70%" />
        </Column>
      )}
      <Icon name="chevron-forward" colour="secondary" />
    </Touchable>
  );
}

function Invitation() {
  const t = useMyPageText();
  const common = useCommonText();
  const navigation = useAppNavigation();
  return (
    <Column gap="l">
      <Column gap="xs">
        <Text variant="section">{t('guest')}</Text>
        <Text colour="secondary">{t('guestHint')}</Text>
      </Column>
      <Button label={common('signIn')} onPress={() => navigation.navigate('SignIn')} />
    </Column>
  );
}

/** The title bar stays in place, so that the status bar always lies on navy. */
export function TitleBar() {
  const t = useMyPageText();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  return (
    <View style={[styles.ground, { paddingTop: top }]}>
      <Inline style={styles.bar}>
        <Text variant="tabTitle" role="heading" grow>
          {t('title')}
        </Text>
        <Bell />
      </Inline>
    </View>
  );
}

export function ProfileHeader() {
  const styles = useStyles();
  const me = useMe().data;
  return (
    <View style={[styles.ground, styles.header]}>{useUserId() ? <Profile me={me} /> : <Invitation />}</View>
  );
}

const useStyles = themedStyles((colours) => ({
  ground: { backgroundColor: colours.page },
  bar: { minHeight: 60, paddingLeft: GUTTER, paddingRight: SPACE.s },
  header: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.xxl },
  profile: { flexDirection: 'row', alignItems: 'center', gap: SPACE.l },
  avatar: { borderRadius: AVATAR, borderWidth: 2, borderColor: colours.outline },
  camera: {
    position: 'absolute',
    right: -4,
    bottom: -4,
    width: 28,
    height: 28,
    borderRadius: 14,
    borderWidth: 2,
    borderColor: colours.page,
    backgroundColor: colours.green,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
