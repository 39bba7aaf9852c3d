import { ApiError, type RequestArguments } from '@hanjeong/client';
import type { Read } from '@hanjeong/client/query';
import type { Operation, RequestOf, ResponseOf } from '@hanjeong/contract';
import { SECOND, type RefusalCode } from '@hanjeong/rules';
import { useIsFocused } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useEffect, useEffectEvent } from 'react';
import { create } from 'zustand';
import { useRequestText } from '../locales/requests';
import { onAccountCleared, useHydrated, whenHydrated } from '../stores/device-store';
import { setPending, usePendingRequests, type PendingRequest } from '../stores/pending-requests';
import { api, refetch, showFailure, useRead } from './api';
import { toast } from './toast';

const LOOK_UP_EVERY = 3 * SECOND;
/** A request that the server has not seen may still be on its way for this long. */
const IN_TRANSIT = 30 * SECOND;

type Unkeyed<Op extends Operation> = Omit<RequestOf<Op>, 'key'>;
export type Sent<Op extends Operation> = { [One in Op]: { operation: One; request: Unkeyed<One> } }[Op];
type Answered<Op extends Operation> = { [One in Op]: Sent<One> & { answer: ResponseOf<One> } }[Op];
type Outcome = { answer: unknown } | { refusal: ApiError };

interface KeyedSendOptions<Op extends Operation> {
  /** Names what the user is doing. An intent has one request at a time. */
  intent: string;
  /** The app path of this screen, offered when the app restarts without an answer. */
  link: string;
  refetches?: Read[];
  onSuccess: (done: Answered<Op>) => void;
  /** A final refusal. It is shown as a toast unless this takes it. */
  onRefusal?: (refusal: ApiError, sent: Sent<Op>) => void;
}

/** How this run of the app last fared with each intent. */
const useAttempts = create<Record<string, { sending?: boolean; failure?: unknown } | undefined>>(() => ({}));
onAccountCleared(() => useAttempts.setState({}, true));

/** The screen in front takes an intent's outcome, also if another copy of it did the sending. */
const listeners = new Map<string, (pending: PendingRequest, outcome: Outcome) => void>();

const pendingOf = (intent: string) => usePendingRequests.getState().byIntent[intent];

function settle(intent: string, pending: PendingRequest, outcome: Outcome, refetches: Read[]) {
  if (pendingOf(intent)?.key !== pending.key) return;
  void setPending(intent, undefined);
  void refetch(...refetches);
  const listener = listeners.get(intent);
  if (listener) listener(pending, outcome);
  else if ('refusal' in outcome) showFailure(outcome.refusal);
  else toast.success(useRequestText.now('wentThrough'));
}

/** Sends the intent's pending request if it has one, and otherwise `fresh` under a new key. */
async function transmit(intent: string, refetches: Read[], fresh?: Omit<PendingRequest, 'key' | 'sentAt'>) {
  if (useAttempts.getState()[intent]?.sending) return;
  useAttempts.setState({ [intent]: { sending: true } });
  await whenHydrated(usePendingRequests);
  const chosen = pendingOf(intent) ?? (fresh && { ...fresh, key: randomUUID() });
  let failure: unknown;
  if (chosen) {
    const pending = { ...chosen, sentAt: Date.now() };
    try {
      await setPending(intent, pending);
      const request = [{ ...pending.request, key: pending.key } as object] as RequestArguments<Operation>;
      settle(
        intent,
        pending,
        { answer: await api.call(pending.operation as Operation, ...request) },
        refetches,
      );
    } catch (error) {
      if (error instanceof ApiError && error.isFinal) settle(intent, pending, { refusal: error }, refetches);
      else failure = error;
    }
  }
  useAttempts.setState({ [intent]: { failure } });
}

function outcomeOf({ status, body }: { status: number; body?: unknown }): Outcome {
  if (status < 400) return { answer: body };
  const data = body as { code: RefusalCode };
  return { refusal: new ApiError(status, data.code, data) };
}

/**
 * Sends requests that must happen at most once. The key is on the device before anything is sent, and stays
 * until a final answer, over restarts too. Meanwhile the outcome is looked up; only `retry` sends again.
 */
export function useKeyedSend<Op extends Operation>(options: KeyedSendOptions<Op>) {
  const { intent, link, refetches = [], onSuccess, onRefusal = showFailure } = options;
  const isFocused = useIsFocused();
  const isRead = useHydrated(usePendingRequests);
  const pending = usePendingRequests(({ byIntent }) => byIntent[intent]);
  const { sending = false, failure } = useAttempts((attempts) => attempts[intent]) ?? {};
  const isUnsettled = pending !== undefined && !sending;
  const lookUp = useRead(
    'GET /requests/:key',
    { params: { key: pending?.key ?? '' } },
    { enabled: isUnsettled && isFocused, staleTime: 0, refetchInterval: LOOK_UP_EVERY },
  );
  const found = isUnsettled && lookUp.dataUpdatedAt >= pending.sentAt ? lookUp.data : undefined;

  const receive = useEffectEvent(({ operation, request }: PendingRequest, outcome: Outcome) => {
    const sent = { operation, request } as Sent<Op>;
    if ('refusal' in outcome) onRefusal(outcome.refusal, sent);
    else onSuccess({ ...sent, answer: outcome.answer } as Answered<Op>);
  });
  useEffect(() => {
    if (!isFocused) return;
    const listener = (sent: PendingRequest, outcome: Outcome) => receive(sent, outcome);
    listeners.set(intent, listener);
    return () => void (listeners.get(intent) === listener && listeners.delete(intent));
  }, [intent, isFocused]);

  const takeAnswer = useEffectEvent(() => {
    if (pending && found?.state === 'answered') settle(intent, pending, outcomeOf(found), refetches);
  });
  useEffect(() => takeAnswer(), [found]);

  const wasTurnedAway = failure instanceof ApiError && failure.status > 0 && failure.status < 500;
  const canNoLongerArrive =
    pending &&
    found?.state === 'unknown' &&
    (wasTurnedAway || lookUp.dataUpdatedAt - pending.sentAt > IN_TRANSIT);
  return {
    send: <One extends Op>(operation: One, request: Unkeyed<One>) =>
      void transmit(intent, refetches, { operation, request, link }),
    busy: sending || !isRead,
    /** What is being sent, or was sent without a final answer. */
    pending: pending as Sent<Op> | undefined,
    /** Show it with `UnsettledRequest`, in place of the button that sends. */
    unsettled: isUnsettled
      ? {
          failure,
          state: found?.state,
          retry: () => void transmit(intent, refetches),
          giveUp: canNoLongerArrive ? () => void setPending(intent, undefined) : undefined,
        }
      : undefined,
  };
}

export type Unsettled = NonNullable<ReturnType<typeof useKeyedSend>['unsettled']>;
