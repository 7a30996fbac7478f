import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { listSavedAddressesOptions } from '@api/@tanstack/react-query.gen';
import { Notice } from '@/components/Notice';
import { useTranslation } from '@/hooks/useTranslation';
import { EstimateNotice } from './EstimateNotice';
import { STOP_NAMES, type WizardForm } from './parcel-form';
import { StopCard } from './stops/StopCard';
import { StopPicker } from './stops/StopPicker';

export function AddressesStep({ form }: { form: WizardForm }): ReactNode {
  const t = useTranslation();
  const savedAddresses = useQuery(listSavedAddressesOptions()).data?.items ?? [];
  return (
    <>
      {STOP_NAMES.map((stopName) => (
        <StopPicker key={stopName} stopName={stopName} savedAddresses={savedAddresses} />
      ))}
      <EstimateNotice form={form} />
      {STOP_NAMES.map((stopName) => (
        <StopCard key={stopName} stopName={stopName} savedAddresses={savedAddresses} />
      ))}
      <Notice tone="neutral" icon="lock" message={t('posting.addresses.privacy')} />
    </>
  );
}
