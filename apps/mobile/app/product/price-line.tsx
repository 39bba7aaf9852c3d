import { formatNumber, PRICE_STEP } from '@hanjeong/rules';
import { Platform, View, type ViewStyle } from 'react-native';
import { LineChart } from 'react-native-chart-kit/v2';
import { useColours } from '../../components/kit';
import { FONTS, TYPE } from '../../constants/theme';

type PricePoint = { at: Date; price: number };

interface PriceLineProps {
  points: PricePoint[];
  width: number;
  height: number;
  label: string;
  formatDate: (at: Date) => string;
  /** The index of the point under the finger, or undefined when it lifts. */
  onScrub: (index: number | undefined) => void;
}

const DOTS_UP_TO = 12;
// A sideways drag scrubs, and an upright one still scrolls the page.
const scrollsUpright = Platform.select({ web: { touchAction: 'pan-y' } as ViewStyle });

export default function PriceLine({ points, width, height, label, formatDate, onScrub }: PriceLineProps) {
  const colours = useColours();
  const prices = points.map(({ price }) => price);
  return (
    <View style={scrollsUpright}>
      <LineChart
        data={points}
        xKey="at"
        series={[{ yKey: 'price', color: colours.green, strokeWidth: 2 }]}
        width={width}
        height={height}
        accessibilityLabel={label}
        theme={{
          background: colours.card,
          plotBackground: colours.card,
          grid: colours.divider,
          axis: colours.divider,
          text: colours.text,
          mutedText: colours.secondary,
          typography: { fontFamily: FONTS.regular, axisLabelSize: TYPE.badge.fontSize },
        }}
        area
        areaFill={{ fromOpacity: 0.2, toOpacity: 0 }}
        showDots={points.length <= DOTS_UP_TO}
        showHorizontalGridLines
        legend={false}
        tooltip={false}
        crosshair={{ color: colours.outline }}
        labelStrategy="skip"
        labelMinGap={28}
        // The margin gives a flat line an axis too.
        yDomain={{ min: Math.min(...prices) - PRICE_STEP, max: Math.max(...prices) + PRICE_STEP, nice: true }}
        formatXLabel={(at) => formatDate(new Date(at))}
        formatYLabel={formatNumber}
        interaction={{
          mode: 'scrub',
          selectionPersistence: 'whileActive',
          onSelect: ({ index }) => onScrub(index),
          onDeselect: () => onScrub(undefined),
        }}
      />
    </View>
  );
}
