import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { getBillingDetailsOptions } from '@api/@tanstack/react-query.gen';
import { BillingDetailsFormSchema } from '@api/schemas.gen';
import { updateBillingDetails } from '@api/sdk.gen';
import type { BillingDetails, BillingDetailsForm } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { TextField } from '@/components/form/TextField';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { WrappingCell } from '@/components/WrappingCell';
import { useToast } from '@/contexts/ToastContext';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';

const EMPTY_VALUES = { name: '', addressLine: '', postcode: '', town: '' };

export function BillingDetailsScreen(): ReactNode {
  const t = useTranslation();
  const query = useQuery(getBillingDetailsOptions());
  return (
    <Screen isForm header={<ScreenHeader title={t('invoices.billing.title')} />}>
      <QueryView query={query}>{({ details }) => <BillingForm details={details} />}</QueryView>
    </Screen>
  );
}

function BillingForm({ details }: { details: BillingDetails | null }): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const navigation = useNavigation();
  const isProfessional = useAccount().accountType === 'professional';
  const { createTextField } = useFieldSchemas();
  const limits = BillingDetailsFormSchema.properties;
  const form = useForm({
    resolver: zodResolver(
      z.object({
        name: createTextField(limits.name),
        addressLine: createTextField(limits.addressLine),
        postcode: createTextField(limits.postcode),
        town: createTextField(limits.town),
        vatNumber: createTextField(limits.vatNumber),
      }),
    ),
    defaultValues: {
      ...(details ?? EMPTY_VALUES),
      vatNumber: (isProfessional && details?.vatNumber) || '',
    },
  });
  const { control } = form;
  const markSaved = useUnsavedChangesGuard(useFormState({ control }).isDirty);
  const saveMutation = useApiMutation({
    changes: ['settings'],
    mutationFn: (body: BillingDetailsForm) => updateBillingDetails({ body }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('invoices.billing.saved') });
    },
    navigateOnSuccess: () => navigation.goBack(),
    onError: useFormErrorHandler(form),
  });

  return (
    <ScreenBody
      gap="lg"
      footer={
        <Button
          label={t('common.save')}
          isBusy={saveMutation.isPending}
          onPress={form.handleSubmit((values) => saveMutation.mutate(values))}
        />
      }
    >
      <AppText color="muted">{t('invoices.billing.introduction')}</AppText>
      <TextField
        control={control}
        name="name"
        label={t(isProfessional ? 'invoices.billing.companyName' : 'invoices.billing.fullName')}
        autoComplete={isProfessional ? 'organization' : 'name'}
        autoCapitalize="words"
      />
      <TextField
        control={control}
        name="addressLine"
        label={t('invoices.billing.addressLine')}
        autoComplete="street-address"
      />
      <Row wrap gap="md" align="flex-start">
        <WrappingCell minWidth={96}>
          <TextField
            control={control}
            name="postcode"
            label={t('invoices.billing.postcode')}
            inputMode="numeric"
            autoComplete="postal-code"
          />
        </WrappingCell>
        <WrappingCell minWidth={176}>
          <TextField
            control={control}
            name="town"
            label={t('invoices.billing.town')}
            autoCapitalize="words"
          />
        </WrappingCell>
      </Row>
      {isProfessional && (
        <TextField
          control={control}
          name="vatNumber"
          label={t('invoices.billing.vatNumber')}
          hint={t('invoices.billing.vatNumberHint')}
          isOptional
          autoCapitalize="characters"
          autoCorrect={false}
        />
      )}
    </ScreenBody>
  );
}
