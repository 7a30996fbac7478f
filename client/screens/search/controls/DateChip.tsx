import { type ReactNode, useState } from 'react';

import type { CalendarDate } from '@api/types.gen';
import { Chip } from '@/components/Chip';
import { DateField } from '@/components/form/DateField';
import { Sheet } from '@/components/Sheet';
import { Row } from '@/components/Stack';
import { useSearch } from '@/contexts/SearchContext';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays, getToday } from '@/lib/calendar';

const LATER_DAY_OFFSETS = [2, 3, 4, 5, 6];

export function DateChip(): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { date } = useSearch().search;
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <Chip
        opensMenu
        label={date ? formatDate(date, 'short') : t('search.date.any')}
        isSelected={date !== null}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && <DateSheet onClose={() => setIsOpen(false)} />}
    </>
  );
}

function DateSheet({ onClose }: { onClose: () => void }): ReactNode {
  const t = useTranslation();
  const { formatDate } = useFormatters();
  const { search, updateSearch } = useSearch();
  const today = getToday();
  const laterDates = LATER_DAY_OFFSETS.map((dayCount) => addCalendarDays(today, dayCount));
  const options = [
    { date: null, label: t('search.date.any') },
    { date: today, label: t('common.today') },
    { date: addCalendarDays(today, 1), label: t('common.tomorrow') },
    ...laterDates.map((date) => ({ date, label: formatDate(date, 'weekday') })),
  ];

  function applyDate(date: CalendarDate | null): void {
    updateSearch({ date });
    onClose();
  }

  return (
    <Sheet title={t('search.date.title')} subtitle={t('search.date.subtitle')} onClose={onClose}>
      <Row wrap gap="sm" style={{ rowGap: 0 }}>
        {options.map(({ date, label }) => (
          <Chip
            key={label}
            label={label}
            isSelected={date === search.date}
            onPress={() => applyDate(date)}
          />
        ))}
      </Row>
      <DateField label={t('search.date.other')} value={search.date} onChange={applyDate} />
    </Sheet>
  );
}
