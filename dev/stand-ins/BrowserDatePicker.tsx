import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { RADII, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { DatePickerProps } from '@/platform/device-services';

export function BrowserDatePicker({
  title,
  initialDate,
  minimumDate,
  maximumDate,
  onSelect,
  onDismiss,
}: DatePickerProps): ReactNode {
  const t = useTranslation();
  const { inputBorder } = useTheme();
  const [date, setDate] = useState(initialDate);
  return (
    <Sheet
      title={title}
      onClose={onDismiss}
      footer={<Button label={t('common.done')} disabled={!date} onPress={() => onSelect(date)} />}
    >
      <input
        type="date"
        aria-label={t('common.chooseDate')}
        defaultValue={initialDate}
        min={minimumDate}
        max={maximumDate}
        onChange={(event) => setDate(event.target.value)}
        style={{
          padding: SPACING.md,
          border: `1px solid ${inputBorder}`,
          borderRadius: RADII.input,
          font: `20px ${FONT_FAMILIES.medium}`,
        }}
      />
    </Sheet>
  );
}
