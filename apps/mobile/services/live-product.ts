import type { LiveQuotes } from '@hanjeong/contract';
import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import { useOnline } from '../stores/connection';
import { saveProducts, updateProduct, useKnownProducts } from '../stores/known-products';
import { api } from './api';
import { onEveryConnect, socket } from './live';
import { serverNow } from './server-time';

const FOLLOW_AFTER_MS = 400;

interface Watch {
  screens: number;
  /** The newest quotes since the subscription last began. Older ones, by socket or by HTTP, are dropped. */
  newest?: LiveQuotes;
  stop: () => void;
}

const watches = new Map<string, Watch>();

function takeQuotes(sent: LiveQuotes, facts = useKnownProducts.getState()[sent.productId]?.facts) {
  const watch = watches.get(sent.productId);
  const newest = watch?.newest && watch.newest.version > sent.version ? watch.newest : sent;
  if (watch) watch.newest = newest;
  if (facts)
    updateProduct({
      facts,
      quotes: newest.quotes,
      version: newest.version,
      confirmedAt: serverNow().getTime(),
    });
}

async function readProduct(productId: string, signal: AbortSignal) {
  const { version, quotes, ...facts } = await api.call('GET /products/:id', {
    params: { id: productId },
    signal,
  });
  takeQuotes({ productId, version, quotes }, facts);
  void saveProducts();
  return version;
}

function subscribe(productId: string): Watch {
  let isLive = false;
  const onQuotes = (sent: LiveQuotes) => {
    if (sent.productId !== productId) return;
    isLive = true;
    takeQuotes(sent);
  };
  // Silence on a live subscription means no change, so the quotes were right until now.
  const keep = () => {
    const known = useKnownProducts.getState()[productId];
    if (!known || !isLive) return;
    updateProduct({ ...known, confirmedAt: serverNow().getTime() });
    void saveProducts();
  };
  const onDisconnect = () => {
    keep();
    isLive = false;
    // A server restored from a backup counts its versions from further back.
    watch.newest = undefined;
  };
  socket.on('quotes', onQuotes).on('disconnect', onDisconnect);
  const stopJoining = onEveryConnect(() => socket.emit('watch', { productId }));
  const appState = AppState.addEventListener('change', (state) => state === 'background' && keep());
  const watch: Watch = {
    screens: 0,
    stop() {
      keep();
      stopJoining();
      appState.remove();
      socket.off('quotes', onQuotes).off('disconnect', onDisconnect);
      if (socket.connected) socket.emit('unwatch', { productId });
    },
  };
  return watch;
}

function watchProduct(productId: string): () => void {
  const watch = watches.get(productId) ?? subscribe(productId);
  watches.set(productId, watch);
  watch.screens += 1;
  return () => {
    if (--watch.screens > 0) return;
    watches.delete(productId);
    watch.stop();
  };
}

/**
 * Loads a product and keeps its quotes live while this screen is in front. It gives only the facts:
 * the parts that show prices read them from `stores/known-products`.
 */
export function useLiveProduct(productId: string) {
  const isFocused = useIsFocused();
  const facts = useKnownProducts((known) => known[productId]?.facts);
  useEffect(() => (isFocused ? watchProduct(productId) : undefined), [productId, isFocused]);
  const { error, refetch } = useQuery({
    queryKey: ['GET /products/:id', productId],
    queryFn: ({ signal }) => readProduct(productId, signal),
    enabled: isFocused,
    staleTime: 0,
  });
  return { data: facts, error, refetch };
}

/** Whether the prices on screen come from the server, and it can still be reached. Trading needs that. */
export function usePricesAreLive(productId: string): boolean {
  const isConfirmed = useKnownProducts((known) => typeof known[productId]?.version === 'number');
  return useOnline() && isConfirmed;
}

/** Reloads a read whenever `mark` changes: one reload at a time, and always one after the last change. */
export function useFollow(
  mark: unknown,
  query: { isPending: boolean; refetch: () => Promise<unknown> },
): void {
  const [followed, setFollowed] = useState({ mark, busy: false });
  const isDue = mark !== followed.mark && !followed.busy && !query.isPending;
  const catchUp = useEffectEvent(() => {
    setFollowed({ mark, busy: true });
    void query.refetch().finally(() => setFollowed({ mark, busy: false }));
  });
  useEffect(() => {
    if (!isDue) return;
    const timer = setTimeout(() => catchUp(), FOLLOW_AFTER_MS);
    return () => clearTimeout(timer);
  }, [isDue]);
}
