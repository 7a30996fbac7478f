import { type ReactNode, useEffect } from 'react';
import { Outlet, ScrollRestoration, useLocation, useOutletContext } from 'react-router';

import type { Account } from '@api/types.gen';
import { saveLastSearch } from '@/lib/last-search';
import { Notice } from '../ui/Notice';
import { Sidebar } from './Sidebar';

export function Layout({
  agent,
  isDisconnected,
}: {
  agent: Account;
  isDisconnected: boolean;
}): ReactNode {
  const { pathname, search } = useLocation();
  useEffect(() => saveLastSearch(pathname, search), [pathname, search]);

  return (
    <div className="min-h-dvh lg:flex">
      <Sidebar agent={agent} />
      {/* The key stops one record's form state from carrying over to the next. */}
      <main
        key={pathname}
        className="mx-auto flex max-w-400 min-w-0 flex-1 flex-col gap-4 p-4 lg:p-6"
      >
        {isDisconnected && (
          <Notice tone="warning">
            The server can’t be reached, so this page may be out of date.
          </Notice>
        )}
        <Outlet context={agent} />
      </main>
      <ScrollRestoration />
    </div>
  );
}

export function useCurrentAgent(): Account {
  return useOutletContext<Account>();
}
