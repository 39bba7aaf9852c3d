import { Component, lazy, Suspense, useState, type ComponentType, type ReactNode } from 'react';
import { EmptyState, Screen, SkeletonRows } from '../components/kit';
import { useCommonText } from '../locales/common';
import { useAppNavigation } from '../services/navigation';
import { useUserId } from '../stores/session';

export interface AnyEntry {
  path: string;
  load: () => Promise<{ default: ComponentType<object> }>;
  membersOnly?: true;
}

class Boundary extends Component<
  { fallback: (reset: () => void) => ReactNode; children: ReactNode },
  { failed: boolean }
> {
  override state = { failed: false };

  static getDerivedStateFromError = () => ({ failed: true });

  override render() {
    return this.state.failed
      ? this.props.fallback(() => this.setState({ failed: false }))
      : this.props.children;
  }
}

/** Gives a screen its loading state, its sign-in gate, and a way out if it fails to load or render. */
export function lazyScreen({ load, membersOnly }: AnyEntry, tab: boolean): ComponentType<object> {
  const FirstTry = lazy(load);
  return function LazyScreen(props) {
    const t = useCommonText();
    const navigation = useAppNavigation();
    const isGuest = useUserId() === null;
    const [Content, setContent] = useState(() => FirstTry);
    const framed = (content: ReactNode) => (
      <Screen title="" tab={tab} layout="bleed">
        {content}
      </Screen>
    );
    if (membersOnly && isGuest) {
      return framed(
        <EmptyState
          icon="lock-closed-outline"
          title={t('signInNeeded')}
          hint={t('signInHint')}
          action={{ label: t('signIn'), onPress: () => navigation.navigate('SignIn') }}
        />,
      );
    }
    const failure = (reset: () => void) => {
      const retry = () => {
        // A lazy component remembers a failed load.
        setContent(() => lazy(load));
        reset();
      };
      return framed(
        <EmptyState
          icon="alert-circle-outline"
          title={t('crashed')}
          hint={t('crashedHint')}
          action={{ label: t('retry'), onPress: retry }}
        />,
      );
    };
    return (
      <Boundary fallback={failure}>
        <Suspense fallback={framed(<SkeletonRows />)}>
          <Content {...props} />
        </Suspense>
      </Boundary>
    );
  };
}
