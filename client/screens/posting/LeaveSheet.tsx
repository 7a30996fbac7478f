import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/Sheet';
import { useTranslation } from '@/hooks/useTranslation';

interface LeaveSheetProps {
  onSave: () => void;
  onDiscard: () => void;
  onClose: () => void;
}

export function LeaveSheet({ onSave, onDiscard, onClose }: LeaveSheetProps): ReactNode {
  const t = useTranslation();
  return (
    <Sheet
      title={t('posting.leave.title')}
      onClose={onClose}
      footer={
        <>
          <Button label={t('posting.leave.save')} onPress={onSave} />
          <Button variant="subtle" label={t('common.unsaved.stay')} onPress={onClose} />
          <Button
            variant="text"
            tone="error"
            label={t('posting.leave.discard')}
            onPress={onDiscard}
          />
        </>
      }
    >
      <AppText color="muted">{t('posting.leave.message')}</AppText>
    </Sheet>
  );
}
