import type { Read } from '@hanjeong/client/query';
import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useRef } from 'react';
import { refetch } from '../../services/api';

/** For a screen that stays mounted while other screens change what it sums up. */
export function useRefetchOnReturn(...reads: Read[]): void {
  const isFocused = useIsFocused();
  const wasAway = useRef(false);
  const reload = useEffectEvent(() => void refetch(...reads));
  useEffect(() => {
    if (isFocused && wasAway.current) reload();
    wasAway.current = !isFocused;
  }, [isFocused]);
}
