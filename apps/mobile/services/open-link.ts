import { getActionFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { navigationRef, type Params, type Routes } from './navigation';

type LinkConfig = LinkingOptions<Params<Routes>>['config'];

let announceReady: (config: LinkConfig) => void;
const ready = new Promise<LinkConfig>((resolve) => (announceReady = resolve));

export const linksAreReady = (config: LinkConfig): void => announceReady(config);

/** Opens an app path such as `/trades/<id>`. On a cold start it waits for the navigator. */
export async function openLink(path: string): Promise<void> {
  const config = await ready;
  const state = getStateFromPath(path, config);
  const action = state && getActionFromState(state, config);
  if (action) navigationRef.dispatch(action);
}
