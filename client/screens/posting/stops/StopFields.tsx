import type { PropsWithChildren, ReactNode } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Divider } from '@/components/Divider';
import { TextField } from '@/components/form/TextField';
import { Column, Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { useTranslation } from '@/hooks/useTranslation';
import { SwitchField } from '../SwitchField';
import { ContactFields } from './ContactFields';
import { PinField } from './PinField';
import type { StopProps, StopValues } from './stop-form';

/** The street, access, pin and contact of a stop. `children` follow its switches. */
export function StopFields({ path, children }: PropsWithChildren<StopProps>): ReactNode {
  const t = useTranslation();
  const { control } = useFormContext<StopValues>();
  const floor = useWatch({ control, name: `${path}.floor` });
  return (
    <>
      <Row wrap gap="sm" align="flex-start">
        <WrappingCell minWidth={180}>
          <TextField
            control={control}
            name={`${path}.addressLine`}
            label={t('posting.addresses.addressLine')}
            autoComplete="street-address"
            autoCorrect={false}
            returnKeyType="done"
          />
        </WrappingCell>
        <WrappingCell minWidth={56}>
          <TextField
            control={control}
            name={`${path}.floor`}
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
            name={`${path}.hasLift`}
            label={t('posting.addresses.lift')}
          />
        )}
        <SwitchField
          control={control}
          name={`${path}.hasCarryingHelp`}
          label={t('posting.addresses.carryingHelp')}
        />
        {children}
        <Divider />
        <PinField path={path} />
        <ContactFields path={path} />
      </Column>
    </>
  );
}
