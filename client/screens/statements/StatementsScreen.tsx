import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';

import { getYearlyEarningsOptions } from '@api/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useTranslation } from '@/hooks/useTranslation';
import { FindParcelButton } from '../search/FindParcelButton';
import { EarningsCard } from './EarningsCard';
import { MonthList } from './MonthList';
import { StatementButtons } from './StatementButtons';

export function StatementsScreen(): ReactNode {
  const t = useTranslation();
  const openLegalPage = useOpenLegalPage();
  const [year, setYear] = useState<number>();
  const query = useQuery({
    ...getYearlyEarningsOptions({ query: { year } }),
    placeholderData: keepPreviousData,
  });

  return (
    <Screen
      header={<ScreenHeader title={t('statements.title')} />}
      offlineHint={t('common.offline.cached')}
    >
      <QueryView query={query}>
        {(earnings) => (
          <ScreenBody onRefresh={query.refetch}>
            {earnings.years.length === 0 ? (
              <EmptyState
                illustration="wallet"
                title={t('statements.empty')}
                message={t('statements.emptyHint')}
              >
                <FindParcelButton />
              </EmptyState>
            ) : (
              <>
                <EarningsCard earnings={earnings} onSelectYear={setYear} />
                <StatementButtons span="year" period={String(earnings.year)} />
                <MonthList months={earnings.months} />
                <Notice
                  icon="info"
                  message={t('statements.taxNotice')}
                  action={{
                    label: t('statements.learnMore'),
                    onPress: () => openLegalPage('terms', 'taxes'),
                  }}
                />
              </>
            )}
          </ScreenBody>
        )}
      </QueryView>
    </Screen>
  );
}
