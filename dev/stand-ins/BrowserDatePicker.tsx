import { type ReactNode, useState } from 'react';

import { RADII, SPACING } from '@/constants/layout';
import { FONT_FAMILIES } from '@/constants/typography';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import type { DatePickerProps } from '@/platform/device-services';

export function BrowserDatePicker({
  initialDate,
  minimumDate,
  maximumDate,
  renderSheet,
}: DatePickerProps): ReactNode {
  const t = useTranslation();
  const { inputBorder } = useTheme();
  const [date, setDate] = useState(initialDate);
  return renderSheet(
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
    />,
    date,
  );
}
