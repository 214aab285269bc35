import { useQuery } from '@tanstack/react-query';

import { readResponse } from '@/shared/api/client';
import { useApi } from '@/shared/api/context';

const SERVER_CHECK_KEY = ['serverCheck'];

interface ServerCheck {
  isUnreachable: boolean;
  isChecking: boolean;
  check(): void;
}

/** Checks on mounting, on reconnection and on return to the foreground that the server is ready. */
export function useServerCheck(): ServerCheck {
  const api = useApi();
  const { errorUpdatedAt, dataUpdatedAt, isError, isFetching, refetch } = useQuery({
    queryKey: SERVER_CHECK_KEY,
    queryFn: () => readResponse(api.GET('/readyz', { parseAs: 'text' })).then(() => true),
    staleTime: 0,
    gcTime: 0,
    retry: false,
  });
  return {
    // A refetch clears isError while it runs, which would enable the form for that moment.
    isUnreachable: isError || (isFetching && errorUpdatedAt > dataUpdatedAt),
    isChecking: isFetching,
    check: () => void refetch(),
  };
}
