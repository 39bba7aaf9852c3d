import {
  createNavigatorFactory,
  TabActions,
  TabRouter,
  useIsFocused,
  useNavigationBuilder,
  type NavigationProp,
  type ParamListBase,
} from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, Text, themedStyles, Touchable } from '../components/kit';
import { SPACE } from '../constants/theme';
import { useCommonText } from '../locales/common';
import { haptics } from '../services/haptics';

const CELLS = {
  Home: { label: 'home', icon: 'home' },
  Shop: { label: 'shop', icon: 'search' },
  Releases: { label: 'releases', icon: 'calendar' },
  Style: { label: 'style', icon: 'images' },
  MyPage: { label: 'myPage', icon: 'person' },
} as const;

export const TAB_ORDER = Object.keys(CELLS);

function TabNavigator({ children }: { children: ReactNode }) {
  const t = useCommonText();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { state, descriptors, navigation, NavigationContent } = useNavigationBuilder(TabRouter, { children });
  const current = state.routes[state.index]?.key;
  const isInFront = useIsFocused();
  // A tab mounts when first seen, not beneath a deep link, and then stays so that it keeps its place.
  const [visited, setVisited] = useState<(string | undefined)[]>([]);
  if (isInFront && !visited.includes(current)) setVisited([...visited, current]);

  const open = (name: string, params: object | undefined) => {
    haptics.tap();
    (navigation as unknown as NavigationProp<ParamListBase>).dispatch({
      ...TabActions.jumpTo(name, params),
      target: state.key,
    });
  };

  return (
    <NavigationContent>
      <View style={styles.fill}>
        {state.routes.map(
          ({ key }) =>
            visited.includes(key) && (
              <View
                key={key}
                aria-hidden={key !== current}
                style={[styles.page, key !== current && styles.away]}
              >
                {descriptors[key]?.render()}
              </View>
            ),
        )}
      </View>
      <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
        {state.routes.map(({ key, name, params }) => {
          const { label, icon } = CELLS[name as keyof typeof CELLS];
          const chosen = key === current;
          const ink = chosen ? 'green' : 'secondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-selected={chosen}
              aria-label={t(label)}
              onPress={() => open(name, params)}
              style={styles.cell}
            >
              <Icon name={chosen ? icon : `${icon}-outline`} size={24} colour={ink} />
              <Text
                variant="caption"
                colour={ink}
                weight={chosen ? 'bold' : undefined}
                numberOfLines={1}
                maxFontSizeMultiplier={1.3}
              >
                {t(label)}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </NavigationContent>
  );
}

export const Tabs = createNavigatorFactory(TabNavigator)() as {
  Navigator: typeof TabNavigator;
  Screen: ComponentType<{ name: string; component: ComponentType<object> }>;
};

const useStyles = themedStyles((colours) => ({
  fill: { flex: 1, overflow: 'hidden' },
  page: { position: 'absolute', width: '100%', height: '100%' },
  // Hidden without `display: none`, which would lose a list's measurements.
  away: {
    opacity: 0,
    zIndex: -1,
    pointerEvents: 'none',
    ...(process.env.EXPO_OS === 'web' && { visibility: 'hidden' }),
  },
  bar: {
    flexDirection: 'row',
    backgroundColor: colours.card,
    borderTopWidth: 1,
    borderTopColor: colours.divider,
  },
  cell: { flex: 1, minHeight: 66, alignItems: 'center', justifyContent: 'center', gap: SPACE.xs },
}));
