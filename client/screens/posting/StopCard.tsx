import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { TextField } from '@/components/form/TextField';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { ContactFields } from './ContactFields';
import type { StopProps } from './parcel-form';
import { SwitchField } from './SwitchField';

/** The details of one end, once its place is chosen. */
export function StopCard({ form, stopName }: StopProps): ReactNode {
  const t = useTranslation();
  const { control } = form;
  const townName = useWatch({ control, name: `${stopName}.townName` });
  const floor = useWatch({ control, name: `${stopName}.floor` });
  if (!townName) {
    return null;
  }
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Row gap="sm">
        <IconDisc icon={stopName === 'pickup' ? 'package' : 'flag'} size={32} />
        <AppText grow role="heading" variant="subheading">
          {`${t(`posting.addresses.${stopName}`)} · ${townName}`}
        </AppText>
      </Row>
      <Row wrap gap="sm" align="flex-start">
        <WrappingCell minWidth={180}>
          <TextField
            control={control}
            name={`${stopName}.addressLine`}
            label={t('posting.addresses.addressLine')}
            autoComplete="street-address"
            autoCorrect={false}
            returnKeyType="done"
          />
        </WrappingCell>
        <WrappingCell minWidth={56}>
          <TextField
            control={control}
            name={`${stopName}.floor`}
            label={t('posting.addresses.floor')}
            inputMode="numeric"
            selectTextOnFocus
            returnKeyType="done"
          />
        </WrappingCell>
      </Row>
      <Column>
        {Number(floor) > 0 && (
          <SwitchField
            control={control}
            name={`${stopName}.hasLift`}
            label={t('posting.addresses.lift')}
          />
        )}
        <SwitchField
          control={control}
          name={`${stopName}.hasCarryingHelp`}
          label={t('posting.addresses.carryingHelp')}
        />
        <Divider />
        <ContactFields form={form} stopName={stopName} />
      </Column>
    </Card>
  );
}
