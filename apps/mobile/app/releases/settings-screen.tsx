import { Screen } from '../../components/kit';
import { useReleaseText } from '../../locales/releases';
import { CalendarSubscription } from './calendar-subscription';
import { FollowedBrands } from './followed-brands';
import { PhonePermission } from './phone-permission';

export default function ReleaseSettingsScreen() {
  return (
    <Screen title={useReleaseText()('settings')} layout="bleed">
      <PhonePermission />
      <CalendarSubscription />
      <FollowedBrands />
    </Screen>
  );
}
