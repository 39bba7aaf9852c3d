import type { Tokens } from '@hanjeong/contract';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Navy, Screen, Text } from '../../components/kit';
import { useDiscardGuard } from '../../components/kit/form';
import { SPACE } from '../../constants/theme';
import { haptics } from '../../services/haptics';
import { useAppNavigation } from '../../services/navigation';
import { saveTokens } from '../../stores/session';

const SIGN_IN_SCREENS: string[] = ['SignIn', 'SignUp', 'ResetPassword'];

/** Keeps the tokens and goes back to the screen that the user came from. Leaving `isDirty` any other way asks first. */
export function useEnter(isDirty = false): (tokens: Tokens) => Promise<void> {
  const navigation = useAppNavigation();
  const { leaveBy } = useDiscardGuard(isDirty);
  return async (tokens) => {
    await saveTokens(tokens);
    haptics.success();
    const open = navigation.getState().routes.filter(({ name }) => SIGN_IN_SCREENS.includes(name));
    if (navigation.isFocused()) leaveBy(() => navigation.pop(open.length));
  };
}

export function SignInFrame({
  title,
  hint,
  mark,
  children,
}: {
  title: string;
  hint: string;
  mark?: ReactNode;
  children: ReactNode;
}) {
  return (
    <Navy>
      <Screen title={null}>
        <Column gap="s" align="center" style={styles.heading}>
          {mark}
          <Text variant="bigPrice" role="heading" align="center">
            {title}
          </Text>
          <Text colour="secondary" align="center">
            {hint}
          </Text>
        </Column>
        <Column gap="l" style={styles.form}>
          {children}
        </Column>
      </Screen>
    </Navy>
  );
}

const styles = StyleSheet.create({
  heading: { paddingBottom: SPACE.xl, paddingHorizontal: SPACE.l },
  form: { flexGrow: 1, paddingHorizontal: SPACE.xs },
});
