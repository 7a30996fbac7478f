import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getAccountOptions } from '@api/@tanstack/react-query.gen';
import { QueryFallback } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { SearchProvider } from '@/contexts/SearchContext';
import { useSessionContext } from '@/contexts/SessionContext';
import { ProfileSetupScreen } from '@/screens/account/ProfileSetupScreen';
import { SharingStripProvider } from '@/screens/route-sheet/on-the-way/SharingStripProvider';
import { SignInCodeScreen } from '@/screens/sign-in/SignInCodeScreen';
import { WelcomeScreen } from '@/screens/sign-in/WelcomeScreen';
import { MainStack } from './MainStack';
import { SessionEffects } from './session-effects/SessionEffects';
import { Stack, STACK_OPTIONS } from './stack';

export function RootNavigator(): ReactNode {
  if (useSessionContext().state.status === 'signedIn') {
    return <SignedInNavigator />;
  }
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS}>
      <Stack.Screen name="Welcome" component={WelcomeScreen} />
      <Stack.Screen name="SignInCode" component={SignInCodeScreen} />
    </Stack.Navigator>
  );
}

function SignedInNavigator(): ReactNode {
  const accountQuery = useQuery(getAccountOptions());
  if (!accountQuery.data) {
    return (
      <Screen>
        <ScreenBody>
          <QueryFallback query={accountQuery} />
        </ScreenBody>
      </Screen>
    );
  }
  if (!accountQuery.data.isProfileComplete) {
    return (
      <Stack.Navigator screenOptions={STACK_OPTIONS}>
        <Stack.Screen name="ProfileSetup" component={ProfileSetupScreen} />
      </Stack.Navigator>
    );
  }
  return (
    <SearchProvider>
      <SharingStripProvider>
        <MainStack />
      </SharingStripProvider>
      <SessionEffects />
    </SearchProvider>
  );
}
