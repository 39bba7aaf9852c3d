import { createDeviceStore } from './device-store';

/** Whether this device is past its first launch, when a guest is offered the sign-in screen. */
export const useWelcome = createDeviceStore({
  name: 'welcome',
  belongsTo: 'device',
  initial: { seen: false },
});
