import { useEffect, useId } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfigParams } from 'react-native-toast-message';
import { create } from 'zustand';
import { MAX_APP_WIDTH, RADIUS, SPACE, type Accent } from '../../constants/theme';
import { forgetToast, resumeToast } from '../../services/toast';
import { Touchable } from './button';
import { Text } from './text';
import { themedStyles, useColours } from './theme';

type Params = ToastConfigParams<{ onPress?: () => void }>;

function ToastCard({ tone, text1, text2, props, hide, isVisible }: Params & { tone: Accent }) {
  const styles = useStyles();
  const colours = useColours();
  if (!isVisible) return null;
  const press = () => {
    hide();
    props.onPress?.();
  };
  return (
    <Touchable role="alert" onPress={press} style={[styles.toast, { borderLeftColor: colours[tone] }]}>
      <Text variant="cardTitle">{text1}</Text>
      {text2 ? <Text colour="secondary">{text2}</Text> : null}
    </Touchable>
  );
}

const KINDS = {
  success: (params: Params) => <ToastCard {...params} tone="green" />,
  error: (params: Params) => <ToastCard {...params} tone="danger" />,
  info: (params: Params) => <ToastCard {...params} tone="blue" />,
};

const useHosts = create<{ ids: string[] }>(() => ({ ids: [] }));

function addHost(id: string) {
  useHosts.setState(({ ids }) => ({ ids: [...ids, id] }));
  return () => {
    useHosts.setState(({ ids }) => ({ ids: ids.filter((other) => other !== id) }));
    if (useHosts.getState().ids.length === 0) forgetToast();
  };
}

/** A modal covers the app's host, so each sheet has one too. The newest shows the toast, and takes over a current one. */
export function ToastHost() {
  const id = useId();
  const { top } = useSafeAreaInsets();
  const isOnTop = useHosts(({ ids }) => ids.at(-1) === id);
  useEffect(() => addHost(id), [id]);
  useEffect(() => (isOnTop ? resumeToast() : undefined), [isOnTop]);
  // Below the header, so that it never covers the back button.
  return isOnTop && <Toast config={KINDS} topOffset={top + 66} />;
}

const useStyles = themedStyles((colours) => ({
  toast: {
    width: '92%',
    maxWidth: MAX_APP_WIDTH,
    padding: SPACE.m,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderColor: colours.divider,
    borderLeftWidth: 4,
    backgroundColor: colours.card,
    boxShadow: '0 4px 16px rgba(0, 0, 0, 0.18)',
  },
}));
