import type { ReactNode } from 'react';

import { exportAccountData } from '@api/sdk.gen';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { FactRow } from '@/components/FactRow';
import { Headline } from '@/components/Headings';
import { Notice } from '@/components/Notice';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useFileDownload } from '@/hooks/useFileDownload';
import { useTranslation } from '@/hooks/useTranslation';

const CONTENTS = [
  { name: 'profile', icon: 'user' },
  { name: 'activity', icon: 'package' },
  { name: 'money', icon: 'credit-card' },
  { name: 'photos', icon: 'image' },
] as const;

export function MyDataScreen(): ReactNode {
  const t = useTranslation();
  const downloadMutation = useFileDownload();
  const downloadArchive = (): void =>
    downloadMutation.mutate({
      fileName: 'hayon-data.zip',
      mimeType: 'application/zip',
      sendRequest: (options) => exportAccountData(options),
    });

  return (
    <Screen header={<ScreenHeader title={t('account.menu.data')} />}>
      <ScreenBody
        gap="lg"
        footer={
          <Button
            icon="download"
            label={t('account.data.download')}
            isBusy={downloadMutation.isPending}
            onPress={downloadArchive}
          />
        }
      >
        <Headline title={t('account.data.heading')} message={t('account.data.introduction')} />
        <Card gap="lg">
          {CONTENTS.map(({ name, icon }) => (
            <FactRow
              key={name}
              isTopAligned
              icon={icon}
              title={t(`account.data.contents.${name}.title`)}
              detail={t(`account.data.contents.${name}.detail`)}
            />
          ))}
        </Card>
        <Notice icon="lock" message={t('account.data.warning')} />
      </ScreenBody>
    </Screen>
  );
}
