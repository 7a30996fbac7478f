import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useForm, type UseFormReturn, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { SavedAddressFormSchema } from '@api/schemas.gen';
import { deleteSavedAddress, saveAddress } from '@api/sdk.gen';
import type { SavedAddress, SavedAddressForm } from '@api/types.gen';
import type { FieldChange } from '@/components/ConflictNotice';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useSeenValue } from '@/hooks/useSeenValue';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import type { Translate } from '@/i18n/translate';
import { describeStop } from '../describe-changes';
import { createStopSchema, EMPTY_STOP, toTypedStop, type TypedStop } from '../stops/stop-form';

interface TypedAddress {
  name: string;
  stop: TypedStop;
}

interface AddressForm {
  form: UseFormReturn<TypedAddress, unknown, SavedAddressForm>;
  /** Set after a save was refused because another device had changed the address. */
  conflictChanges: FieldChange[] | undefined;
  submitForm: () => void;
  confirmDeletion: () => void;
  isBusy: boolean;
}

/** `address` is undefined for a new one. */
export function useAddressForm(address: SavedAddress | undefined): AddressForm {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const askConfirmation = useConfirmation();
  const fieldSchemas = useFieldSchemas();
  const schema: z.ZodType<SavedAddressForm, TypedAddress> = z.object({
    name: fieldSchemas
      .createTextField(SavedAddressFormSchema.properties.name)
      .transform((text) => text || null),
    stop: createStopSchema(fieldSchemas, t),
  });
  const form = useForm<TypedAddress, unknown, SavedAddressForm>({
    defaultValues: { name: address?.name ?? '', stop: address ? toTypedStop(address) : EMPTY_STOP },
    resolver: zodResolver(schema),
  });
  const markSaved = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);
  const [path] = useState(() => ({ addressId: address?.id ?? randomUUID() }));

  function showSuccess(title: string): void {
    markSaved();
    showToast({ tone: 'success', title });
  }

  const saveMutation = useApiMutation({
    changes: ['address'],
    mutationFn: (body: SavedAddressForm) => saveAddress({ path, body }),
    onSuccess: () => showSuccess(t('savedAddresses.saved')),
    navigateOnSuccess: () => navigation.goBack(),
    onError: useFormErrorHandler(form),
  });
  const deleteMutation = useApiMutation({
    changes: ['address'],
    mutationFn: () => deleteSavedAddress({ path }),
    onSuccess: () => showSuccess(t('savedAddresses.deleted')),
    navigateOnSuccess: () => navigation.goBack(),
  });
  const { initial, seen } = useSeenValue(address, saveMutation.error);

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('savedAddresses.deleteTitle'),
      message: t('savedAddresses.deleteMessage'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      deleteMutation.mutate();
    }
  }

  return {
    form,
    conflictChanges:
      initial && seen && seen !== initial ? listChanges(initial, seen, t) : undefined,
    submitForm: form.handleSubmit((values) =>
      saveMutation.mutate({ ...values, expectedVersion: seen?.version }),
    ),
    confirmDeletion,
    isBusy: saveMutation.isPending || deleteMutation.isPending,
  };
}

function listChanges(before: SavedAddress, after: SavedAddress, t: Translate): FieldChange[] {
  return [
    { label: t('savedAddresses.name'), before: before.name ?? '', after: after.name ?? '' },
    {
      label: t('savedAddresses.address'),
      before: describeStop(toTypedStop(before), t),
      after: describeStop(toTypedStop(after), t),
    },
  ];
}
