import { MAX_QUERY_LENGTH } from '@hanjeong/rules';
import { useNavigation, type NavigationProp } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import type { TextInput } from 'react-native';
import { Column, IconButton, Inline, Screen, SearchField, themedStyles } from '../../components/kit';
import { SPACE } from '../../constants/theme';
import { useCommonText } from '../../locales/common';
import { useProductsText } from '../../locales/products';
import { useShopText } from '../../locales/shop';
import { useAppNavigation, type Params, type ScreenProps, type TabRoutes } from '../../services/navigation';
import { rememberSearch } from '../../stores/recent-searches';
import { clearedFilters, isNarrowed, useFilters, without } from './filters';
import { ProductResults } from './product-results';
import { ShopStart } from './shop-start';
import { Suggestions } from './suggestions';

export default function ShopScreen({ route }: ScreenProps<'Shop'>) {
  const t = useShopText();
  const common = useCommonText();
  const products = useProductsText();
  const styles = useStyles();
  const navigation = useAppNavigation();
  const tab = useNavigation<NavigationProp<Params<TabRoutes>, 'Shop'>>();
  const [filters, change] = useFilters();
  const field = useRef<TextInput>(null);

  // What is typed belongs to the params it was typed under, so a link from elsewhere replaces it.
  const [draft, setDraft] = useState<{ text: string; under: typeof route.params }>();
  const typed = draft && draft.under === route.params ? draft.text : undefined;
  const suggestFor = typed?.trim();
  const hasResults = Boolean(filters.q ?? filters.sort) || isNarrowed(filters);

  const wantsTyping = route.params?.typing;
  useEffect(() => {
    if (!wantsTyping) return;
    field.current?.focus();
    tab.setParams({ typing: undefined });
  }, [wantsTyping, tab]);

  function search(query: string) {
    const q = query.trim();
    if (q) rememberSearch(q);
    field.current?.blur();
    setDraft(undefined);
    change({ q, verbatim: undefined, sort: undefined });
  }

  function startOver() {
    setDraft(undefined);
    change({ ...clearedFilters(), ...without(['q', 'verbatim', 'sort']) });
  }

  const searchField = (
    <SearchField
      ref={field}
      label={products('search')}
      placeholder={products('searchHint')}
      value={typed ?? filters.q ?? ''}
      maxLength={MAX_QUERY_LENGTH}
      onChangeText={(text) => setDraft({ text, under: route.params })}
      onSubmitEditing={() => search(typed ?? filters.q ?? '')}
    />
  );
  const whileTyping = suggestFor ? (
    <Suggestions typed={suggestFor} onSearch={search} />
  ) : (
    <ShopStart onSearch={search} />
  );

  // Over results the field takes the title's place, which leaves more room for products.
  if (hasResults) {
    const title = (
      <Inline gap="xs" style={styles.resultsBar}>
        <IconButton icon="arrow-back" label={t('startOver')} onPress={startOver} />
        <Column grow>{searchField}</Column>
      </Inline>
    );
    return (
      <Screen tab layout="fixed" title={title}>
        {typed === undefined ? <ProductResults /> : whileTyping}
      </Screen>
    );
  }
  return (
    <Screen
      tab
      layout="fixed"
      title={common('shop')}
      actions={
        <>
          <IconButton
            icon="shirt-outline"
            label={t('mySizes')}
            onPress={() => navigation.navigate('MySizes')}
          />
          <IconButton
            icon="heart-outline"
            label={t('wishlist')}
            onPress={() => navigation.navigate('Wishlist')}
          />
        </>
      }
    >
      <Column pad="sides" style={styles.queryRow}>
        {searchField}
      </Column>
      {whileTyping}
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  queryRow: { backgroundColor: colours.card, paddingTop: SPACE.m, paddingBottom: SPACE.xs },
  resultsBar: { marginLeft: -SPACE.s, paddingVertical: SPACE.xs },
}));
