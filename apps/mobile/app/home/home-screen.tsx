import { CATEGORIES, CATEGORY_NAMES } from '@hanjeong/rules';
import { View } from 'react-native';
import {
  Badge,
  Band,
  Chip,
  IconButton,
  Inline,
  Loaded,
  Rail,
  Screen,
  Text,
  themedStyles,
} from '../../components/kit';
import { Bell } from '../../components/notifications/bell';
import { ReleaseBanners } from '../../components/releases/release-banners';
import { GridSkeleton } from '../../components/shop/product-card';
import { PricesAsOf } from '../../components/trading/prices-as-of';
import { SPACE } from '../../constants/theme';
import { useHomeText } from '../../locales/home';
import { queryClient, useSite } from '../../services/api';
import { useAppNavigation } from '../../services/navigation';
import { useLanguage } from '../../stores/settings';
import { HomeLists } from './home-lists';
import { useHome } from './use-home';

function Wordmark() {
  const t = useHomeText();
  const isDemo = useSite()?.mode === 'demo';
  return (
    <Inline>
      <Text variant="tabTitle" colour="green" role="heading" maxFontSizeMultiplier={1}>
        {t('wordmark')}
      </Text>
      {isDemo && <Badge label={t('demo')} spoken={t('demoSpoken')} tone="warning" />}
    </Inline>
  );
}

function CategoryChips() {
  const t = useHomeText();
  const language = useLanguage();
  const navigation = useAppNavigation();
  return (
    <View style={useStyles().chips}>
      <Rail>
        <Chip label={t('brands')} icon="pricetags-outline" onPress={() => navigation.navigate('Brands')} />
        {CATEGORIES.map((category) => (
          <Chip
            key={category}
            label={CATEGORY_NAMES[category][language]}
            onPress={() => navigation.navigate('Category', { category })}
          />
        ))}
      </Rail>
    </View>
  );
}

export default function HomeScreen() {
  const t = useHomeText();
  const navigation = useAppNavigation();
  const styles = useStyles();
  const home = useHome();
  return (
    <Screen
      tab
      layout="bleed"
      title={<Wordmark />}
      onRefresh={() => queryClient.refetchQueries({ type: 'active' })}
      actions={
        <>
          <IconButton
            icon="search-outline"
            label={t('search')}
            onPress={() => navigation.navigate('Tabs', { screen: 'Shop', params: { typing: 'yes' } })}
          />
          <Bell />
        </>
      }
    >
      <CategoryChips />
      <ReleaseBanners />
      {home.staleSince !== undefined && (
        <View style={styles.age}>
          <PricesAsOf at={home.staleSince} />
        </View>
      )}
      <Loaded
        query={home}
        skeleton={
          <Band>
            <GridSkeleton />
          </Band>
        }
      >
        {(lists) => <HomeLists {...lists} />}
      </Loaded>
    </Screen>
  );
}

const useStyles = themedStyles((colours) => ({
  age: { paddingBottom: SPACE.s },
  chips: { backgroundColor: colours.card, paddingVertical: SPACE.xs, marginBottom: SPACE.s },
}));
