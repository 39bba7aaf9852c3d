import { useIsFocused } from '@react-navigation/native';
import { lazy, Suspense } from 'react';
import type { SheetProps } from './sheet-panel';

// The panel's gesture and animation libraries are a third of the web bundle.
const loadPanel = () => import('./sheet-panel');
const SheetPanel = lazy(loadPanel);

/** Called once the first screen is up, so that the first sheet opens at once, and also offline. */
export const preloadSheets = (): void => void loadPanel().catch(() => undefined);

/** A bottom sheet that is open for as long as it is mounted: `{open && <Sheet … />}`. Its content scrolls. */
export function Sheet(props: SheetProps) {
  // A modal would stay on top of the screen that a link or a notification opens.
  if (!useIsFocused()) return null;
  return (
    <Suspense>
      <SheetPanel {...props} />
    </Suspense>
  );
}
