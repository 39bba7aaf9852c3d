import {
  DefaultTheme,
  findFocusedRoute,
  getPathFromState,
  getStateFromPath,
  NavigationContainer,
  useIsFocused,
  type LinkingOptions,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { createURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import { useColours } from '../components/kit';
import { navigationRef, type Params, type Routes } from '../services/navigation';
import { linksAreReady } from '../services/open-link';
import { FEATURES } from './features';
import { lazyScreen, type AnyEntry } from './lazy-screen';
import { TAB_ORDER, Tabs } from './tabs';

const entriesOf = (kind: 'screens' | 'tabs') =>
  FEATURES.flatMap((feature) => Object.entries((feature[kind] ?? {}) as Record<string, AnyEntry>)).map(
    ([name, entry]) => ({
      name,
      path: entry.path,
      component: lazyScreen(entry, kind === 'tabs'),
    }),
  );

const screens = entriesOf('screens');
const tabs = entriesOf('tabs').sort(
  (one, other) => TAB_ORDER.indexOf(one.name) - TAB_ORDER.indexOf(other.name),
);
const pathsOf = (entries: typeof screens) =>
  Object.fromEntries(entries.map(({ name, path }) => [name, path]));

const IS_WEB = Platform.OS === 'web';

/** Where the server mounts the web build. */
const WEB_BASE = IS_WEB && !__DEV__ ? '/app' : '';

const linking: LinkingOptions<Params<Routes>> = {
  prefixes: [createURL('/'), 'hanjeong://'],
  // A link opens on top of the tabs, so Back always leads somewhere.
  config: { initialRouteName: 'Tabs', screens: { Tabs: { screens: pathsOf(tabs) }, ...pathsOf(screens) } },
  getStateFromPath(path, config) {
    const state = getStateFromPath(path.replace(/^\/?app(?=\/|\?|$)/, ''), config);
    // The address bar is rewritten from the path that the route remembers.
    const route = state && findFocusedRoute(state);
    if (route?.path) Object.assign(route, { path: `${WEB_BASE}/${route.path.replace(/^\//, '')}` });
    return state;
  },
  getPathFromState: (state, config) => WEB_BASE + getPathFromState(state, config),
};

const Stack = createStackNavigator();

/** On the web the stack would hide a covered screen with `display: none`, and its list would lose its place. */
function HiddenWhenCovered({ children }: { children: ReactNode }) {
  const style = { flex: 1, visibility: useIsFocused() ? 'visible' : 'hidden' };
  return <View style={style}>{children}</View>;
}

function TabsScreen() {
  return (
    <Tabs.Navigator>
      {tabs.map(({ name, component }) => (
        <Tabs.Screen key={name} name={name} component={component} />
      ))}
    </Tabs.Navigator>
  );
}

export function Navigator() {
  const { page } = useColours();
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      onReady={() => linksAreReady(linking.config)}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: page } }}
      documentTitle={{ formatter: () => '한정 Hanjeong' }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false, cardStyle: { flex: 1 }, detachPreviousScreen: !IS_WEB }}
        screenLayout={
          IS_WEB ? ({ children }) => <HiddenWhenCovered>{children}</HiddenWhenCovered> : undefined
        }
      >
        <Stack.Screen name="Tabs" component={TabsScreen} />
        {screens.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
