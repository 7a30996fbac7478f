import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useRef } from 'react';
import { type FieldErrors, useFormState } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { ProblemFormSchema } from '@api/schemas.gen';
import { reportProblem } from '@api/sdk.gen';
import type { DisputeReason, DisputeTerms, ProblemForm } from '@api/types.gen';
import { Button } from '@/components/Button';
import { Field } from '@/components/form/Field';
import { TextField } from '@/components/form/TextField';
import { ParcelLine } from '@/components/parcel/ParcelLine';
import { PhotoPicker } from '@/components/photo/PhotoPicker';
import { usePhotoUploads } from '@/components/photo/usePhotoUploads';
import { ScreenBody } from '@/components/ScreenBody';
import type { IconName } from '@/constants/icons';
import type { ScreenProps } from '@/constants/routes';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { OptionsField } from './OptionsField';
import { useProblemForm } from './useProblemForm';

const MAX_PHOTO_COUNT = ProblemFormSchema.properties.photoIds.maxItems;

const REASON_ICONS: Record<DisputeReason, IconName> = {
  damaged: 'alert-triangle',
  incomplete: 'layers',
  not_delivered: 'map-pin',
  not_collected: 'home',
  lost: 'search',
  other: 'more-horizontal',
};

export function ReportProblemForm({ terms }: { terms: DisputeTerms }): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const navigation = useNavigation<ScreenProps<'ReportProblem'>['navigation']>();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);
  const photos = usePhotoUploads('claim');
  const form = useProblemForm(terms);
  const { control } = form;
  const { dirtyFields } = useFormState({ control });
  const markSaved = useUnsavedChangesGuard(
    dirtyFields.description === true ||
      dirtyFields.claimCents === true ||
      photos.uploads.length > 0,
  );

  const reportMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: terms.parcel.id }, 'ticket'],
    mutationFn: (body: ProblemForm) => reportProblem({ path: { parcelId: terms.parcel.id }, body }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('support.problem.sentTitle') });
    },
    navigateOnSuccess: () => navigation.popTo('Shipment', { parcelId: terms.parcel.id }),
    onError: useFormErrorHandler(form),
  });

  async function submitReport(values: ProblemForm): Promise<void> {
    if (photos.isIncomplete) {
      showToast({ tone: 'warning', title: t('support.problem.photosIncomplete') });
      return;
    }
    const isConfirmed = await askConfirmation({
      title: t('support.problem.confirmTitle'),
      message: t('support.problem.confirmMessage'),
      confirmLabel: t('support.problem.confirm'),
    });
    if (isConfirmed) {
      reportMutation.mutate({ ...values, photoIds: photos.photoIds });
    }
  }

  /** Focus reveals neither a radio group's error nor the one under the last field. */
  function revealFirstError(errors: FieldErrors): void {
    if (errors.reason) {
      showToast({ tone: 'warning', title: t('support.problem.reasonMissing') });
    } else if (!errors.description) {
      scrollViewRef.current?.scrollToEnd({ animated: false });
    }
  }

  return (
    <ScreenBody
      gap="xl"
      scrollViewRef={scrollViewRef}
      footer={
        <Button
          label={t('support.problem.send')}
          isBusy={reportMutation.isPending}
          onPress={() => form.handleSubmit(submitReport, revealFirstError)()}
        />
      }
    >
      <ParcelLine parcel={terms.parcel} />
      <OptionsField
        control={control}
        name="reason"
        label={t('support.problem.reason')}
        options={terms.reasons.map((value) => ({
          value,
          label: t(`support.dispute.reasons.${value}`),
          icon: REASON_ICONS[value],
        }))}
      />
      <TextField
        multiline
        control={control}
        name="description"
        label={t('support.problem.description')}
        placeholder={t('support.problem.descriptionPlaceholder')}
        hint={t('support.problem.descriptionHint')}
      />
      <Field isOptional label={t('support.problem.photos')}>
        <PhotoPicker
          photos={photos}
          maxCount={MAX_PHOTO_COUNT}
          hint={t('support.problem.photosHint', { limit: MAX_PHOTO_COUNT })}
        />
      </Field>
      <TextField
        isOptional
        control={control}
        name="claimCents"
        label={t('support.problem.claim')}
        hint={t('support.problem.claimHint', { amount: formatEuros(terms.maxClaimCents) })}
        unit="€"
        inputMode="decimal"
        returnKeyType="done"
      />
    </ScreenBody>
  );
}
