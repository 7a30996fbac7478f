import { zodResolver } from '@hookform/resolvers/zod';
import type { ReactNode } from 'react';
import { useController, useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { ReviewFormSchema } from '@api/schemas.gen';
import { createReview } from '@api/sdk.gen';
import type { ReviewForm, ReviewSubject } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/form/TextField';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { ScreenBody } from '@/components/ScreenBody';
import { Column } from '@/components/Stack';
import { Avatar } from '@/components/user/Avatar';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { StarInput } from './StarRating';

export function ReviewEditor({ subject }: { subject: ReviewSubject }): ReactNode {
  const t = useTranslation();
  const { createTextField } = useFieldSchemas();
  const { parcel, target, targetRole } = subject;
  const name = target.displayName ?? '';
  const limits = ReviewFormSchema.properties;

  const form = useForm({
    resolver: zodResolver(
      z.object({
        stars: z.number().min(limits.stars.minimum, t('reviews.form.starsRequired')),
        text: createTextField(limits.text),
      }),
    ),
    defaultValues: { stars: 0, text: '' },
  });
  const { control } = form;
  const { field: starsField, fieldState: starsState } = useController({ control, name: 'stars' });
  useUnsavedChangesGuard(useFormState({ control }).isDirty);

  const createReviewMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }, 'account'],
    mutationFn: (body: ReviewForm) => createReview({ path: { parcelId: parcel.id }, body }),
  });

  return (
    <ScreenBody
      gap="xl"
      footer={
        <Button
          label={t('reviews.form.submit')}
          isBusy={createReviewMutation.isPending}
          onPress={form.handleSubmit((body) => createReviewMutation.mutate(body))}
        />
      }
    >
      <Card padding="md">
        <ParcelLine parcel={parcel} />
      </Card>
      <Column gap="md" align="center">
        <Avatar user={target} tone={targetRole} size={72} />
        <AppText role="heading" variant="title" align="center">
          {t('reviews.form.question', { name })}
        </AppText>
        <StarInput
          stars={starsField.value}
          error={starsState.error?.message}
          onChange={starsField.onChange}
        />
      </Column>
      <TextField
        control={control}
        name="text"
        label={t('reviews.form.text')}
        placeholder={t(`reviews.form.placeholders.${targetRole}`)}
        hint={t('reviews.form.textHint')}
        isOptional
        multiline
      />
    </ScreenBody>
  );
}
