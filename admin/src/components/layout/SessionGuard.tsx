import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getAccountOptions, getSecondFactorOptions } from '@api/@tanstack/react-query.gen';
import { useSession } from '@/api/session';
import { NoAccessPage } from '@/pages/NoAccessPage';
import { SecondFactorPage } from '@/pages/SecondFactorPage';
import { SignInPage } from '@/pages/SignInPage';
import { QueryView } from '../ui/QueryView';
import { Brand } from './Brand';
import { Layout } from './Layout';

/** Sign-in replaces the page without changing the URL, so a deep link survives it. */
export function SessionGuard(): ReactNode {
  const { token, isExpired } = useSession();
  return token ? <AgentGuard key={token} /> : <SignInPage isSessionExpired={isExpired} />;
}

function AgentGuard(): ReactNode {
  const accountQuery = useQuery(getAccountOptions());
  return (
    <QueryView query={accountQuery} skeleton={<SplashScreen />}>
      {(account) =>
        account.isAgent ? (
          <SecondFactorGuard>
            <Layout agent={account} isDisconnected={accountQuery.isError} />
          </SecondFactorGuard>
        ) : (
          <NoAccessPage account={account} />
        )
      }
    </QueryView>
  );
}

function SecondFactorGuard({ children }: { children: ReactNode }): ReactNode {
  const query = useQuery({ ...getSecondFactorOptions(), refetchInterval: false });
  return (
    <QueryView query={query} skeleton={<SplashScreen />}>
      {({ isVerified, enrolment }) =>
        isVerified ? children : <SecondFactorPage enrolment={enrolment} />
      }
    </QueryView>
  );
}

function SplashScreen(): ReactNode {
  return (
    <div className="grid min-h-dvh place-items-center">
      <Brand />
    </div>
  );
}
