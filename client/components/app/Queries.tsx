import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useStore } from 'react-redux';

import { keepReadsLive } from '@/hooks/useLiveRead';
import type { State } from '@/store/store';

// Most calls read this device, and the rest should fail at once rather than wait for a connection.
const immediate = { networkMode: 'always', retry: false } as const;

/** The query cache. It lives as long as the records are open, so erasing them empties it too. */
export function Queries({ children }: { children: ReactNode }): ReactElement {
  const [client] = useState(
    () => new QueryClient({ defaultOptions: { queries: immediate, mutations: immediate } }),
  );
  const store = useStore<State>();
  useEffect(() => keepReadsLive(store, client), [client, store]);
  useEffect(() => () => client.clear(), [client]);
  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}
