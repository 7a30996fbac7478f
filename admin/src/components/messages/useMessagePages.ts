import {
  type InfiniteData,
  type QueryKey,
  useInfiniteQuery,
  type UseInfiniteQueryResult,
} from '@tanstack/react-query';

interface MessagePage<Message> {
  items: Message[];
  nextCursor: string | null;
}

export interface MessageSource<Message> {
  queryKey: QueryKey;
  /** The pages, and the items of each, are newest first. */
  fetchPage: (cursor?: string) => Promise<{ data: MessagePage<Message> }>;
}

interface RefetchOptions {
  enabled?: boolean;
  gcTime?: number;
  refetchInterval?: false;
  staleTime?: 'static';
}

export type MessagesQuery<Message> = UseInfiniteQueryResult<InfiniteData<MessagePage<Message>>>;

export function useMessagePages<Message>(
  { queryKey, fetchPage }: MessageSource<Message>,
  options: RefetchOptions,
): MessagesQuery<Message> {
  return useInfiniteQuery({
    ...options,
    queryKey,
    queryFn: async ({ pageParam }) => (await fetchPage(pageParam || undefined)).data,
    initialPageParam: '',
    getNextPageParam: (page) => page.nextCursor,
  });
}
