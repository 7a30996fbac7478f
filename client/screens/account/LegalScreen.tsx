import type { ReactNode } from 'react';

import { ListCard, ListRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import type { IconName } from '@/constants/icons';
import { LEGAL_PAGES, type LegalPage } from '@/constants/legal-pages';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useTranslation } from '@/hooks/useTranslation';

const PAGE_ICONS: Record<LegalPage, IconName> = {
  terms: 'book-open',
  privacy: 'lock',
  cover: 'shield',
  'prohibited-items': 'slash',
  'delete-account': 'user-x',
  notice: 'info',
};

export function LegalScreen(): ReactNode {
  const t = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Screen header={<ScreenHeader title={t('legal.title')} />}>
      <ScreenBody>
        <ListCard>
          {LEGAL_PAGES.map((page) => (
            <ListRow
              key={page}
              icon={PAGE_ICONS[page]}
              label={t(`legal.pages.${page}`)}
              onPress={() => openLegalPage(page)}
            />
          ))}
        </ListCard>
      </ScreenBody>
    </Screen>
  );
}
