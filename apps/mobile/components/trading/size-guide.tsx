import { SHOE_GUIDE, shoeRunsOf, SIZE_RUN_NAMES } from '@hanjeong/rules';
import { RADIUS, SPACE } from '../../constants/theme';
import { useFormat } from '../../locales/format';
import { useTradingText } from '../../locales/trading';
import { Column, Inline, Text, themedStyles } from '../kit';

const HEADINGS = { mm: 'mm', us: 'US', uk: 'UK', eu: 'EU' };
const SYSTEMS = ['mm', 'us', 'uk', 'eu'] as const;

/** Shoe sizes in millimetres against other countries', for whoever the shoe's name says it is for. */
export function SizeGuide({ productName, size }: { productName: string; size: string | undefined }) {
  const t = useTradingText();
  const { language } = useFormat();
  const styles = useStyles();
  const millimetres = size?.match(/\d+/)?.[0];
  return (
    <>
      {shoeRunsOf(productName).map((run) => (
        <Column key={run} role="table" aria-label={SIZE_RUN_NAMES[run][language]}>
          <Text colour="secondary">{`${SIZE_RUN_NAMES[run][language]} · ${t('guideNote')}`}</Text>
          {[HEADINGS, ...SHOE_GUIDE[run]].map((row) => (
            <Inline key={row.mm} role="row" style={[styles.row, row.mm === millimetres && styles.chosen]}>
              {SYSTEMS.map((system) => (
                <Text
                  key={system}
                  role={row === HEADINGS ? 'columnheader' : 'cell'}
                  weight={row === HEADINGS || system === 'mm' ? 'semibold' : undefined}
                  align="center"
                  figures
                  grow
                >
                  {row[system]}
                </Text>
              ))}
            </Inline>
          ))}
        </Column>
      ))}
    </>
  );
}

const useStyles = themedStyles((colours) => ({
  row: { paddingVertical: SPACE.s, borderBottomWidth: 1, borderBottomColor: colours.divider },
  chosen: { borderRadius: RADIUS.badge, backgroundColor: colours.greenTint },
}));
