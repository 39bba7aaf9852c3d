import type { PermissionResponse } from 'expo';
import { useEffect } from 'react';
import { AppState, Linking, Platform } from 'react-native';
import { create } from 'zustand';

/** A browser has no settings page that an app may open. */
export const openSettings = (): void => void (Platform.OS !== 'web' && Linking.openSettings());

/** A permission that the app works without, given the module's functions to read it and to ask for it. */
export function optionalPermission(
  read: () => Promise<PermissionResponse>,
  request: () => Promise<PermissionResponse>,
) {
  const useAnswer = create(() => ({ refused: false }));

  async function lookAgain() {
    const { status, canAskAgain } = await read();
    const isDenied = String(status) === 'denied';
    // Android also says "denied" once an "Only this time" has lapsed, so only an answer seen in this run counts.
    if (isDenied && canAskAgain && Platform.OS === 'android') return;
    useAnswer.setState({ refused: isDenied });
  }

  /** It never prompts, and looks again on return from Settings. */
  function useRefused(): boolean {
    useEffect(() => {
      void lookAgain();
      const listener = AppState.addEventListener(
        'change',
        (state) => void (state === 'active' && lookAgain()),
      );
      return () => listener.remove();
    }, []);
    return useAnswer(({ refused }) => refused);
  }

  /** Call it on a tap. */
  async function ask(): Promise<boolean> {
    const { granted } = await request();
    useAnswer.setState({ refused: !granted });
    return granted;
  }

  return { useRefused, ask };
}
