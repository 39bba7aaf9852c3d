import AsyncStorage from '@react-native-async-storage/async-storage';
import { useSyncExternalStore } from 'react';
import { create } from 'zustand';
import { createJSONStorage, persist, type PersistStorage } from 'zustand/middleware';

const ACCOUNT_PREFIX = 'account/';
const accountCleaners: (() => unknown)[] = [];

interface DeviceStoreOptions<State> {
  name: string;
  initial: State;
  /** An account's state is erased when it signs out, or when another account signs in. */
  belongsTo: 'device' | 'account';
  /** Step n turns version n into version n + 1. Add one whenever a released shape changes. */
  migrations?: ((stored: never) => unknown)[];
}

/** After a failed read zustand never reports the store as loaded, and the app would stay on its splash screen. */
function forgivingStorage<State>(): PersistStorage<State> {
  const storage = createJSONStorage(() => AsyncStorage) as PersistStorage<State>;
  return { ...storage, getItem: (name) => Promise.resolve(storage.getItem(name)).catch(() => null) };
}

/** A zustand store that is kept on the device. It holds data only, and is changed with `setState`. */
export function createDeviceStore<State extends object>({
  name,
  initial,
  belongsTo,
  migrations = [],
}: DeviceStoreOptions<State>) {
  const store = create<State>()(
    persist(() => initial, {
      name: `${belongsTo}/${name}`,
      version: migrations.length,
      storage: forgivingStorage<State>(),
      migrate: (stored, version) =>
        migrations.slice(version).reduce((state, step) => step(state as never), stored) as State,
    }),
  );
  if (belongsTo === 'account') onAccountCleared(() => store.setState(initial, true));
  return store;
}

interface Hydrating {
  persist: { hasHydrated(): boolean; onFinishHydration(listener: () => void): () => void };
}

export const useHydrated = ({ persist }: Hydrating): boolean =>
  useSyncExternalStore(persist.onFinishHydration, persist.hasHydrated);

export const whenHydrated = ({ persist }: Hydrating): Promise<void> =>
  new Promise((resolve) =>
    persist.hasHydrated() ? resolve() : void persist.onFinishHydration(() => resolve()),
  );

/** For what an account leaves outside its stores, such as files and scheduled alerts. */
export function onAccountCleared(clean: () => unknown): void {
  accountCleaners.push(clean);
}

export async function clearAccountState(): Promise<void> {
  await Promise.allSettled(accountCleaners.map(async (clean) => clean()));
  // Stores of screens that were never opened are not loaded, so their keys are removed by name.
  await AsyncStorage.multiRemove(
    (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(ACCOUNT_PREFIX)),
  );
}
