import Constants from 'expo-constants';
import type { ReactNode } from 'react';

import { requestSignInCode, verifySignInCode } from '@api/sdk.gen';
import { Button } from '@/components/Button';
import { EmailCodeField } from '@/components/email-code/EmailCodeField';
import { useCodeEntry } from '@/components/email-code/useCodeEntry';
import { Headline } from '@/components/Headings';
import { IconDisc } from '@/components/IconDisc';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { ScreenProps } from '@/constants/routes';
import { usePreferences } from '@/contexts/PreferencesContext';
import { useSessionContext } from '@/contexts/SessionContext';
import { useTranslation } from '@/hooks/useTranslation';

export function SignInCodeScreen({ route }: ScreenProps<'SignInCode'>): ReactNode {
  const t = useTranslation();
  const { email, isJustSent } = route.params;
  const { locale } = usePreferences();
  const { store } = useSessionContext();
  const entry = useCodeEntry({
    changes: [],
    retry: false,
    mutationFn: async (code) => {
      const body = { email, code, locale, deviceName: Constants.deviceName };
      await store.signIn((await verifySignInCode({ body })).data);
    },
  });

  return (
    <Screen isForm header={<ScreenHeader title={t('common.appName')} />}>
      <ScreenBody
        gap="xl"
        footer={<Button label={t('signIn.submit')} {...entry.submitButtonProps} />}
      >
        <IconDisc icon="mail" size={56} />
        <Headline
          title={t('signIn.codeTitle')}
          message={t(isJustSent ? 'signIn.codeSentTo' : 'signIn.codeReceivedAt', { email })}
        />
        <EmailCodeField
          label={t('signIn.code')}
          entry={entry}
          requestCode={(clientId) => requestSignInCode({ body: { email, locale, clientId } })}
        />
      </ScreenBody>
    </Screen>
  );
}
