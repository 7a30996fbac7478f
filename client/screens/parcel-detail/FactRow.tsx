import type { PropsWithChildren, ReactNode } from 'react';

import { AppText } from '@/components/AppText';
import type { IconName } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import type { Tone } from '@/constants/colors';

interface FactRowProps extends PropsWithChildren {
  icon: IconName;
  tone?: Tone;
  title: string;
  detail: string;
}

export function FactRow({ icon, tone, title, detail, children }: FactRowProps): ReactNode {
  return (
    <Row gap="md">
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
