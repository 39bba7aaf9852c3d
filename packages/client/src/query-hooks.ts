import type { Operation, RequestOf, ResponseOf } from '@hanjeong/contract';
import {
  keepPreviousData,
  QueryClient,
  useInfiniteQuery,
  useMutation,
  useQuery,
} from '@tanstack/react-query';
import { useMemo } from 'react';
import { ApiError } from './api-error.ts';
import type { Client, RequestArguments } from './create-client.ts';

export type Read = Extract<Operation, `GET ${string}`>;
export type PagedRead = {
  [Op in Read]: ResponseOf<Op> extends { nextCursor: string | null } ? Op : never;
}[Read];
export type ItemOf<Op extends PagedRead> = ResponseOf<Op> extends { items: (infer Item)[] } ? Item : never;

interface ReadOptions {
  enabled?: boolean;
  staleTime?: number;
  gcTime?: number;
  refetchInterval?: number;
  /** Keeps showing the last answer while a changed request loads. */
  keepPrevious?: boolean;
}

type Answer = { items: unknown[]; nextCursor: string | null };

/** TanStack Query bound to the contract. A query's key is its operation and its request. */
export function createQueryHooks(api: Client, onUnhandledFailure: (error: Error) => void) {
  const queryClient = new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        refetchOnReconnect: true,
        staleTime: 5_000,
        retry: (failures, error) =>
          failures < 1 && !(error instanceof ApiError && error.status > 0 && error.status < 500),
      },
      // A write must fail when offline, never wait and fire later.
      mutations: { networkMode: 'always' },
    },
  });

  const send = <Op extends Operation>(operation: Op, request: unknown) =>
    api.call(operation, ...([request] as RequestArguments<Op>));

  /** Marks every cached answer of these reads as old, and reloads those on screen. */
  const refetch = async (...operations: Read[]) => {
    await Promise.all(
      operations.map((operation) => queryClient.invalidateQueries({ queryKey: [operation] })),
    );
  };

  function useRead<Op extends Read>(
    operation: Op,
    request: RequestOf<Op>,
    { keepPrevious, ...options }: ReadOptions & { placeholder?: ResponseOf<Op> } = {},
  ) {
    return useQuery<ResponseOf<Op>>({
      queryKey: [operation, request],
      queryFn: ({ signal }) => send(operation, { ...(request as object), signal }),
      placeholderData: (keepPrevious ? keepPreviousData : options.placeholder) as undefined,
      ...options,
    });
  }

  function usePages<Op extends PagedRead>(
    operation: Op,
    request: RequestOf<Op>,
    { keepPrevious, ...options }: ReadOptions = {},
  ) {
    const given = request as { query?: object };
    const query = useInfiniteQuery({
      queryKey: [operation, request, 'pages'],
      queryFn: ({ pageParam, signal }) =>
        send(operation, {
          ...given,
          query: { ...given.query, cursor: pageParam },
          signal,
        }) as Promise<Answer>,
      initialPageParam: undefined as string | undefined,
      getNextPageParam: (last) => last.nextCursor ?? undefined,
      placeholderData: keepPrevious ? keepPreviousData : undefined,
      ...options,
    });
    const pages = query.data?.pages;
    const items = useMemo(() => (pages?.flatMap((page) => page.items) ?? []) as ItemOf<Op>[], [pages]);
    const { isPending, isPlaceholderData, error, hasNextPage, isFetchingNextPage } = query;
    return {
      items,
      /** The first page whole, for totals and counts that come with it. */
      first: pages?.[0] as ResponseOf<Op> | undefined,
      isPending,
      isPlaceholderData,
      error,
      hasNextPage,
      isFetchingNextPage,
      loadMore: () => void (hasNextPage && query.fetchNextPage({ cancelRefetch: false })),
      refetch: query.refetch,
    };
  }

  /** A failure is shown to the user unless `onError` takes it. */
  function useWrite<Op extends Exclude<Operation, Read>>(
    operation: Op,
    options: {
      refetches?: Read[];
      onSuccess?: (answer: ResponseOf<Op>, request: RequestOf<Op>) => unknown;
      onError?: (error: Error, request: RequestOf<Op>) => void;
    } = {},
  ) {
    return useMutation<ResponseOf<Op>, Error, RequestOf<Op>>({
      mutationFn: (request) => send(operation, request),
      onSuccess: options.onSuccess,
      onError: options.onError ?? ((error) => onUnhandledFailure(error)),
      onSettled: () => void refetch(...(options.refetches ?? [])),
    });
  }

  return { queryClient, refetch, useRead, usePages, useWrite };
}

/** What a list component needs of `usePages`. */
export interface Pages<Item> {
  items: Item[];
  isPending: boolean;
  error: Error | null;
  hasNextPage: boolean;
  isFetchingNextPage: boolean;
  loadMore: () => void;
  refetch: () => Promise<unknown>;
}
