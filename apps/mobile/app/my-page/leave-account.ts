import { StackActions } from '@react-navigation/native';
import { navigationRef } from '../../services/navigation';
import { forgetAccount } from '../../stores/session';

/** Closes the account's screens and leaves nothing of it on the device. */
export async function leaveAccount(): Promise<void> {
  if ((navigationRef.getRootState()?.index ?? 0) > 0) navigationRef.dispatch(StackActions.popToTop());
  await forgetAccount();
}
