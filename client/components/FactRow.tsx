import type { PropsWithChildren, ReactNode } from 'react';

import type { Tone } from '@/constants/colors';
import type { IconName } from '@/constants/icons';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';
import { Column, Row } from './Stack';

interface FactRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
  /** Keeps the icon beside the title of a `detail` that takes several lines. */
  isTopAligned?: boolean;
}

export function FactRow({
  icon,
  tone,
  title,
  detail,
  isTopAligned,
  children,
}: FactRowProps): ReactNode {
  return (
    <Row gap="md" align={isTopAligned ? 'flex-start' : 'center'}>
      <IconDisc icon={icon} tone={tone} />
      <Column grow>
        <AppText variant="subheading">{title}</AppText>
        <AppText variant="small" color="muted">
          {detail}
        </AppText>
      </Column>
      {children}
    </Row>
  );
}
