import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { RADIUS, SPACE, toneColours, type Accent, type Tone } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { Icon, type IconName } from './icon';
import { Column, Inline } from './layout';
import { Text } from './text';
import { useColours } from './theme';

export function Badge({
  label,
  tone = 'neutral',
  icon,
  spoken,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
  spoken?: string;
}) {
  const { tint } = toneColours(useColours(), tone);
  const ink = tone === 'neutral' ? 'secondary' : tone;
  return (
    <View style={styles.hug} {...(spoken && { accessible: true, role: 'img', 'aria-label': spoken })}>
      <View style={[styles.badge, { backgroundColor: tint }]}>
        {icon && <Icon name={icon} size={11} colour={ink} />}
        <Text variant="badge" colour={ink} figures>
          {label}
        </Text>
      </View>
    </View>
  );
}

export function FastBadge() {
  return <Badge label={useCommonText()('fastDelivery')} tone="blue" icon="flash" />;
}

/** A rise is red and a fall blue, as in Korean markets. */
export function ChangeBadge({ percent }: { percent: number }) {
  const t = useCommonText();
  const label = `${Math.abs(percent).toFixed(1)}%`;
  if (percent === 0) return <Badge label={label} />;
  return (
    <Badge
      label={label}
      spoken={t(percent > 0 ? 'rise' : 'fall', { percent: label })}
      tone={percent > 0 ? 'danger' : 'blue'}
      icon={percent > 0 ? 'caret-up' : 'caret-down'}
    />
  );
}

const NOTICE_ICONS: Record<Accent, IconName> = {
  green: 'checkmark-circle',
  orange: 'pricetag',
  blue: 'information-circle',
  danger: 'alert-circle',
  warning: 'warning',
};

interface NoticeProps {
  text: string;
  title?: string;
  tone?: Accent;
  icon?: IconName;
  /** Buttons or details under the text. */
  children?: ReactNode;
}

export function Notice({ text, title, tone = 'blue', icon = NOTICE_ICONS[tone], children }: NoticeProps) {
  const { strong, tint } = toneColours(useColours(), tone);
  return (
    <Inline
      align="flex-start"
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.notice, { backgroundColor: tint, borderColor: `${strong}55` }]}
    >
      <Icon name={icon} colour={tone} />
      <Column gap="xs" grow>
        {title ? (
          <Text variant="cardTitle" colour={tone}>
            {title}
          </Text>
        ) : null}
        <Text>{text}</Text>
        {children}
      </Column>
    </Inline>
  );
}

export function ProgressBar({
  fraction,
  label,
  tone = 'green',
}: {
  fraction: number;
  label: string;
  tone?: Accent;
}) {
  const colours = useColours();
  const percent = Math.round(Math.min(1, Math.max(0, fraction)) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: colours.divider }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colours[tone] }]} />
    </View>
  );
}

/** Numbered steps across the top of a flow. `current` counts from 0. */
export function StepStrip({ steps, current }: { steps: string[]; current: number }) {
  const colours = useColours();
  return (
    <Inline align="flex-start">
      {steps.map((step, index) => (
        <Column key={step} gap="xs" grow>
          <View
            style={[styles.bar, { backgroundColor: index <= current ? colours.green : colours.divider }]}
          />
          <Text
            variant="chip"
            colour={index === current ? 'green' : 'secondary'}
          >{`${index + 1}. ${step}`}</Text>
        </Column>
      ))}
    </Inline>
  );
}

const styles = StyleSheet.create({
  hug: { flexDirection: 'row' },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: RADIUS.badge,
    paddingHorizontal: 6,
    paddingVertical: 2,
  },
  notice: { borderWidth: 1, borderRadius: RADIUS.card, padding: SPACE.m },
  bar: { height: 5, borderRadius: 3 },
});
