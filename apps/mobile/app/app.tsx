import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { useEffect } from 'react';
import { View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { DialogHost, themedStyles, ThemeProvider } from '../components/kit';
import { preloadSheets } from '../components/kit/sheet';
import { ToastHost } from '../components/kit/toast-host';
import { FONT_FILES } from '../config/fonts';
import { MAX_APP_WIDTH } from '../constants/theme';
import { queryClient } from '../services/api';
import { connect } from '../services/live';
import { useHydrated } from '../stores/device-store';
import { useSession } from '../stores/session';
import { useSettings } from '../stores/settings';
import { FEATURES } from './features';
import { GestureRoot } from './gesture-root';
import { Navigator } from './navigator';

const PRELOAD_AFTER = 3_000;

void preventAutoHideAsync();

function Shell() {
  const styles = useStyles();
  useEffect(() => {
    hide();
    return connect();
  }, []);
  useEffect(() => {
    const timer = setTimeout(preloadSheets, PRELOAD_AFTER);
    return () => clearTimeout(timer);
  }, []);
  return (
    <GestureRoot style={styles.window}>
      <View style={styles.column}>
        <SafeAreaProvider>
          <Navigator />
          {FEATURES.map(({ Background }, index) => Background && <Background key={index} />)}
          <DialogHost />
          <ToastHost />
        </SafeAreaProvider>
      </View>
    </GestureRoot>
  );
}

export function App() {
  const [fontsLoaded, fontError] = useFonts({ ...FONT_FILES, ...Ionicons.font });
  const sessionRead = useHydrated(useSession);
  const settingsRead = useHydrated(useSettings);
  if (!(fontsLoaded || fontError) || !sessionRead || !settingsRead) return null;
  return (
    <QueryClientProvider client={queryClient}>
      <ThemeProvider>
        <Shell />
      </ThemeProvider>
    </QueryClientProvider>
  );
}

const useStyles = themedStyles((colours) => ({
  window: { flex: 1, backgroundColor: colours.divider },
  column: { flex: 1, width: '100%', maxWidth: MAX_APP_WIDTH, alignSelf: 'center', overflow: 'hidden' },
}));
