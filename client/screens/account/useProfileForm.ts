import { zodResolver } from '@hookform/resolvers/zod';
import type { UseMutationResult } from '@tanstack/react-query';
import { useForm, type UseFormReturn } from 'react-hook-form';
import { z } from 'zod';

import { AccountTypeSchema, ProfileFormSchema } from '@api/schemas.gen';
import type { AccountType } from '@api/types.gen';
import { formatPhone } from '@shared/format-phone';
import { uploadPhotoFile } from '@/api/photo-upload';
import { useAccount } from '@/hooks/useAccount';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';

export interface ProfileValues {
  displayName: string;
  phone: string;
  accountType: AccountType;
  companyId: string;
  photoId: string | null;
}

export interface ProfileFormState {
  form: UseFormReturn<ProfileValues>;
  /** Uploads the photo at a local URI and puts its id in the form. */
  uploadPhotoMutation: UseMutationResult<string, Error, string>;
}

export function useProfileForm(): ProfileFormState {
  const account = useAccount();
  const { createTextField } = useFieldSchemas();
  const limits = ProfileFormSchema.properties;

  const form = useForm<ProfileValues>({
    resolver: zodResolver(
      z.object({
        displayName: createTextField(limits.displayName),
        phone: createTextField({ ...limits.phone, minLength: 1 }),
        accountType: z.enum(AccountTypeSchema.enum),
        companyId: z.string(),
        photoId: z.string().nullable(),
      }),
    ),
    // A change from another device updates the fields that the user has not edited.
    resetOptions: { keepDirtyValues: true },
    values: {
      displayName: account.displayName ?? '',
      phone: formatPhone(account.phone ?? ''),
      accountType: account.accountType,
      companyId: account.companyId ?? '',
      photoId: account.photoId,
    },
  });

  const uploadPhotoMutation = useApiMutation({
    changes: [],
    mutationFn: (localUri: string) => uploadPhotoFile(localUri, 'avatar'),
    onSuccess: (photoId) => form.setValue('photoId', photoId, { shouldDirty: true }),
  });

  return { form, uploadPhotoMutation };
}
