import { PRODUCT_SORTS } from '@hanjeong/rules';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Icon, RadioRow, Text, Touchable } from '../../components/kit';
import { Sheet } from '../../components/kit/sheet';
import { SPACE, TOUCH_TARGET } from '../../constants/theme';
import { useShopText } from '../../locales/shop';
import { useFilters } from './filters';

export function SortButton() {
  const t = useShopText();
  const [{ q, sort = q ? 'best_match' : 'popular' }, change] = useFilters();
  const [open, setOpen] = useState(false);
  const options = q ? (['best_match', ...PRODUCT_SORTS] as const) : PRODUCT_SORTS;
  return (
    <>
      <Touchable aria-label={`${t('sort')}: ${t(sort)}`} onPress={() => setOpen(true)} style={styles.button}>
        <Text variant="chip">{t(sort)}</Text>
        <Icon name="swap-vertical" size={16} />
      </Touchable>
      {open && (
        <Sheet title={t('sort')} flush onClose={() => setOpen(false)}>
          <Column role="radiogroup" aria-label={t('sort')}>
            {options.map((option) => (
              <RadioRow
                key={option}
                label={t(option)}
                chosen={option === sort}
                onPress={() => {
                  setOpen(false);
                  change({ sort: option === 'best_match' ? undefined : option });
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  button: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.xs },
});
