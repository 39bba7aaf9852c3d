import { getActionFromState, getStateFromPath, type LinkingOptions } from '@react-navigation/native';
import { navigationRef, type Params, type Routes } from './navigation';

type LinkConfig = LinkingOptions<Params<Routes>>['config'];

let config: LinkConfig;
const waiting: (() => void)[] = [];

/** Called each time the navigator mounts, which on Android can happen again in one process. */
export function linksAreReady(given: LinkConfig): void {
  config = given;
  for (const proceed of waiting.splice(0)) proceed();
}

/** Opens an app path such as `/trades/<id>`. On a cold start it waits for the navigator. */
export async function openLink(path: string): Promise<void> {
  if (!config || !navigationRef.isReady()) await new Promise<void>((proceed) => waiting.push(proceed));
  const state = getStateFromPath(path, config);
  const action = state && getActionFromState(state, config);
  if (action) navigationRef.dispatch(action);
}
