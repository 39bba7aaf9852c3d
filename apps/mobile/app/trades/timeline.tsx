import type { Trade } from '@hanjeong/contract';
import { TRADE_STATUS_NAMES, tradePath, type TradeStatus } from '@hanjeong/rules';
import { View } from 'react-native';
import {
  Card,
  Column,
  Icon,
  Inline,
  SectionHeading,
  Text,
  themedStyles,
  useColours,
} from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useTradeText } from '../../locales/trades';
import { STATUS_LOOKS } from './status-looks';

const DOT = 20;

interface Step {
  status: TradeStatus | 'matched';
  at: string | null;
  state: 'stepDone' | 'stepCurrent' | 'stepAhead';
}

function reachedAt(trade: Trade, status: TradeStatus): string | null {
  const times: Partial<Record<TradeStatus, string | null>> = {
    to_center: trade.trackedAt,
    inspecting: trade.receivedAt,
    passed: trade.inspection?.result === 'pass' ? trade.inspection.inspectedAt : null,
    shipping_to_buyer: trade.shippedAt,
    [trade.endedAt ? trade.status : 'delivered']: trade.endedAt,
  };
  const at = times[status] ?? null;
  // A parcel that arrives after a cancellation is not a step of the trade.
  return at && trade.endedAt && at > trade.endedAt ? null : at;
}

/** The path of the state table. A trade that left it shows the steps that it took, then how it ended. */
function stepsOf(trade: Trade): Step[] {
  const path = tradePath(trade.fastDelivery);
  const statuses = path.includes(trade.status)
    ? path
    : [...path.filter((status) => reachedAt(trade, status)), trade.status];
  const current = statuses.indexOf(trade.status);
  const steps = statuses.map((status, index): Step => ({
    status,
    at: reachedAt(trade, status),
    state: index < current ? 'stepDone' : index === current ? 'stepCurrent' : 'stepAhead',
  }));
  return [
    { status: 'matched', at: trade.createdAt, state: 'stepDone' },
    ...steps.filter(({ at, state }) => at !== null || state !== 'stepDone'),
  ];
}

function StepRow({ step: { status, at, state }, next }: { step: Step; next?: Step }) {
  const t = useTradeText();
  const format = useFormat();
  const styles = useStyles();
  const colours = useColours();
  const name = status === 'matched' ? t('matched') : TRADE_STATUS_NAMES[status][format.language];
  const looks = state === 'stepCurrent' && status !== 'matched' ? STATUS_LOOKS[status] : undefined;
  const tone = looks?.tone ?? 'green';
  const mark = tone === 'danger' ? 'close' : tone === 'green' ? 'checkmark' : 'ellipse';
  const time = at ? `${format.monthDay(at)} ${format.time(at)}` : '';
  return (
    <Inline
      gap="m"
      align="stretch"
      role="listitem"
      accessible
      aria-label={[name, t(state), time].filter(Boolean).join(', ')}
    >
      <Column align="center">
        <View
          style={[styles.dot, state === 'stepAhead' ? styles.hollow : { backgroundColor: colours[tone] }]}
        >
          {state !== 'stepAhead' && <Icon name={mark} size={mark === 'ellipse' ? 8 : 13} colour="onAccent" />}
        </View>
        {next && <View style={[styles.line, next.state !== 'stepAhead' && styles.travelled]} />}
      </Column>
      <Inline grow align="flex-start" style={next && styles.spaced}>
        <Text
          confined
          variant={looks ? 'cardTitle' : 'small'}
          colour={looks ? tone : state === 'stepAhead' ? 'secondary' : 'text'}
          grow
        >
          {name}
        </Text>
        <Text confined colour="secondary" figures>
          {time}
        </Text>
      </Inline>
    </Inline>
  );
}

export function Timeline({ trade }: { trade: Trade }) {
  const t = useTradeText();
  const steps = stepsOf(trade);
  return (
    <Card>
      <SectionHeading title={t('progress')} />
      <View role="list">
        {steps.map((step, index) => (
          <StepRow key={step.status} step={step} next={steps[index + 1]} />
        ))}
      </View>
    </Card>
  );
}

const useStyles = themedStyles((colours) => ({
  dot: { width: DOT, height: DOT, borderRadius: DOT / 2, alignItems: 'center', justifyContent: 'center' },
  hollow: { borderWidth: 2, borderColor: colours.divider },
  line: { flexGrow: 1, width: 2, backgroundColor: colours.divider },
  travelled: { backgroundColor: colours.green },
  spaced: { paddingBottom: SPACE.l },
}));
