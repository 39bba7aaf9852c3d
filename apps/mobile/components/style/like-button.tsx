import type { StylePost } from '@hanjeong/contract';
import { StyleSheet } from 'react-native';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useStyleText } from '../../locales/style';
import { Icon, Text, Touchable } from '../kit';
import { useReaction } from './reactions';

export function LikeButton({ post, small }: { post: StylePost; small?: boolean }) {
  const t = useStyleText();
  const format = useFormat();
  const { on, change, toggle } = useReaction('like', post.id, post.liked);
  const count = post.likeCount + change;
  const idle = small ? 'secondary' : 'text';
  return (
    <Touchable
      role="checkbox"
      aria-checked={on}
      aria-label={t('likeCount', { count })}
      onPress={toggle}
      style={[styles.target, small && styles.small]}
    >
      <Icon name={on ? 'heart' : 'heart-outline'} size={small ? 18 : 24} colour={on ? 'danger' : idle} />
      <Text variant={small ? 'caption' : 'cardTitle'} colour={idle} figures>
        {format.number(count)}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: TOUCH_TARGET,
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.xs,
  },
  small: { justifyContent: 'flex-end', gap: 2 },
});
