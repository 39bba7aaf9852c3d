import type { ReactNode } from 'react';
import { Platform, View, type ViewProps, type ViewStyle } from 'react-native';
import { GUTTER, RADIUS, SPACE, TOUCH_TARGET, type Accent } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { TextButton } from './button';
import { Text } from './text';
import { themedStyles, useColours } from './theme';

/** Lets a browser's keyboard scroll an area that holds no control. */
export const SCROLLS_BY_KEYBOARD = Platform.select({ web: { tabIndex: 0 } as const });

interface FlowProps extends ViewProps {
  gap?: keyof typeof SPACE;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
  wrap?: boolean;
  /** Pads by the gutter: on all sides, or left and right only. */
  pad?: 'all' | 'sides';
}

export function Column({ gap, align, justify, grow, wrap, pad, style, ...rest }: FlowProps) {
  const flow: ViewStyle = {
    gap: gap && SPACE[gap],
    alignItems: align,
    justifyContent: justify,
    flex: grow ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
    paddingHorizontal: pad && GUTTER,
    paddingVertical: pad === 'all' ? GUTTER : undefined,
  };
  return <View {...rest} style={[flow, style]} />;
}

export function Inline({ gap = 's', align = 'center', style, ...rest }: FlowProps) {
  return <Column gap={gap} align={align} {...rest} style={[{ flexDirection: 'row' }, style]} />;
}

/** A flat card. `flush` leaves out the padding, for rows; `edge` colours its left edge, for summaries. */
export function Card({ flush, edge, gap, style, ...rest }: FlowProps & { flush?: boolean; edge?: Accent }) {
  const styles = useStyles();
  const colours = useColours();
  return (
    <Column
      gap={gap ?? (flush ? undefined : 'm')}
      pad={flush ? undefined : 'all'}
      {...rest}
      style={[styles.card, edge && { borderLeftWidth: 4, borderLeftColor: colours[edge] }, style]}
    />
  );
}

interface HeadingProps {
  title: string;
  hint?: string;
  onSeeAll?: () => void;
  trailing?: ReactNode;
}

export function SectionHeading({ title, hint, onSeeAll, trailing }: HeadingProps) {
  const t = useCommonText();
  return (
    <Inline style={{ minHeight: onSeeAll ? TOUCH_TARGET : undefined }}>
      <Column grow>
        <Text variant="section" role="heading">
          {title}
        </Text>
        {hint ? (
          <Text variant="caption" colour="secondary">
            {hint}
          </Text>
        ) : null}
      </Column>
      {trailing}
      {onSeeAll && (
        <TextButton
          label={t('seeAll')}
          aria-label={`${title}, ${t('seeAll')}`}
          colour="secondary"
          onPress={onSeeAll}
        />
      )}
    </Inline>
  );
}

/** A full-width, card-coloured section on the grey page. With `bleed`, its content reaches the edges. */
export function Band({
  children,
  bleed,
  title,
  ...heading
}: Partial<HeadingProps> & { children: ReactNode; bleed?: boolean }) {
  const styles = useStyles();
  return (
    <Column gap="m" style={styles.band}>
      {title ? (
        <Column pad="sides">
          <SectionHeading title={title} {...heading} />
        </Column>
      ) : null}
      <Column gap="m" pad={bleed ? undefined : 'sides'}>
        {children}
      </Column>
    </Column>
  );
}

export function Divider() {
  return <View style={useStyles().divider} />;
}

const useStyles = themedStyles((colours) => ({
  card: {
    backgroundColor: colours.card,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.divider,
    overflow: 'hidden',
  },
  band: { backgroundColor: colours.card, paddingVertical: SPACE.l, marginBottom: SPACE.s },
  divider: { height: 1, alignSelf: 'stretch', backgroundColor: colours.divider },
}));
