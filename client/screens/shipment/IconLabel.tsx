import type { ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { Row } from '@/components/Stack';
import type { IconName } from '@/constants/icons';

export function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="small">{label}</AppText>
    </Row>
  );
}
