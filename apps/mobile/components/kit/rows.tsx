import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GUTTER, SPACE, type Palette, type Tone } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { copyText } from '../../services/clipboard';
import { IconButton, Touchable } from './button';
import { Icon, IconCircle, type IconName } from './icon';
import { Card, Column, Divider, Inline } from './layout';
import { Text } from './text';

interface RowProps {
  label: string;
  detail?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
  leading?: ReactNode;
  /** Takes the chevron's place. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function Row({ label, detail, value, icon, tone, leading, trailing, onPress }: RowProps) {
  const Wrapper = onPress ? Touchable : View;
  return (
    <Wrapper onPress={onPress} style={styles.row}>
      {leading ?? (icon && <IconCircle name={icon} tone={tone} />)}
      <Column grow>
        <Text variant="body">{label}</Text>
        {detail ? <Text colour="secondary">{detail}</Text> : null}
      </Column>
      {value ? (
        <Text colour="secondary" figures>
          {value}
        </Text>
      ) : null}
      {trailing ?? (onPress && <Icon name="chevron-forward" size={18} colour="secondary" />)}
    </Wrapper>
  );
}

/** A card of rows with dividers between them, under an optional heading. */
export function Panel({ title, children }: { title?: string; children: ReactNode }) {
  return (
    <Column gap="s">
      {title ? (
        <Text variant="cardTitle" colour="secondary" role="heading">
          {title}
        </Text>
      ) : null}
      <Card flush>
        {Children.toArray(children).map((child, index) => (
          <Fragment key={(child as { key?: string }).key ?? index}>
            {index > 0 && <Divider />}
            {child}
          </Fragment>
        ))}
      </Card>
    </Column>
  );
}

/** A label and its value on one line, as in a fee breakdown. */
export function Figure({
  label,
  value,
  total,
  colour,
}: {
  label: string;
  value: string;
  total?: boolean;
  colour?: keyof Palette;
}) {
  return (
    // A value that does not fit moves under its label whole, so a price never breaks.
    <View style={[styles.figure, total && styles.total]}>
      <Text
        variant={total ? 'button' : 'small'}
        colour={total ? 'text' : 'secondary'}
        style={styles.figureLabel}
      >
        {label}
      </Text>
      <Text
        variant={total ? 'section' : 'cardTitle'}
        colour={colour}
        align="right"
        figures
        confined={total}
        style={styles.figureValue}
      >
        {value}
      </Text>
    </View>
  );
}

export function CopyRow({ label, value }: { label: string; value: string }) {
  const t = useCommonText();
  return (
    <Inline>
      <Column grow>
        <Text variant="caption" colour="secondary">
          {label}
        </Text>
        <Text variant={value.length > 20 ? 'cardTitle' : 'body'} weight="semibold" selectable>
          {value}
        </Text>
      </Column>
      <IconButton
        icon="copy-outline"
        size={20}
        colour="green"
        label={t('copy', { what: label })}
        onPress={() => copyText(value)}
      />
    </Inline>
  );
}

/** Equal tiles of a figure over its label. */
export function StatTiles({
  stats,
}: {
  stats: { label: string; value: string; colour?: keyof Palette; onPress?: () => void }[];
}) {
  return (
    <Inline align="stretch">
      {stats.map(({ label, value, colour, onPress }) => {
        const Wrapper = onPress ? Touchable : View;
        return (
          <Card key={label} flush grow>
            <Wrapper onPress={onPress} style={styles.stat}>
              <Text variant="section" colour={colour} align="center" figures confined>
                {value}
              </Text>
              <Text variant="caption" colour="secondary" align="center" confined>
                {label}
              </Text>
            </Wrapper>
          </Card>
        );
      })}
    </Inline>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: GUTTER,
    paddingVertical: SPACE.s,
  },
  figure: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'flex-start', columnGap: SPACE.m },
  total: { alignItems: 'center' },
  figureLabel: { maxWidth: '60%' },
  figureValue: { flexGrow: 1, flexShrink: 1 },
  stat: { flexGrow: 1, paddingVertical: SPACE.m, paddingHorizontal: SPACE.xs, gap: 2 },
});
