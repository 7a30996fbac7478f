import type { ReactNode } from 'react';

import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Row } from './Stack';

export function IconLabel({ icon, label }: { icon: IconName; label: string }): ReactNode {
  return (
    <Row gap="sm">
      <Icon name={icon} size={16} color="muted" />
      <AppText variant="small">{label}</AppText>
    </Row>
  );
}
