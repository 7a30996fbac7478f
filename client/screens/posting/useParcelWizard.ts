import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { type FieldPath, useForm, useFormState } from 'react-hook-form';

import type { CalendarDate, DraftContent, ParcelForm, PostingStep } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { type PhotoUploads, usePhotoUploads } from '@/components/photo/usePhotoUploads';
import { useToast } from '@/contexts/ToastContext';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { toDraftContent, toTypedValues } from './draft-content';
import {
  createParcelSchema,
  type ParsedValues,
  type TypedValues,
  type WizardForm,
} from './parcel-form';
import { findStepOfFields } from './steps';

export interface Wizard {
  form: WizardForm;
  photos: PhotoUploads;
  step: PostingStep;
  setStep: (step: PostingStep) => void;
  hasChanges: boolean;
  /** The form as typed, with the photos that are uploaded. */
  getContent: () => DraftContent;
  /** Calls `onReady` with the form as typed, unless that would lose a photo. */
  submitDraft: (onReady: (content: DraftContent) => void) => void;
  /** Calls `onValid` with the request body, or opens the first step that has an error. */
  submitParcel: (onValid: (body: ParcelForm) => void) => void;
  /** Shows a refusal by the API, on the step of its field when it names one. */
  showError: (error: unknown) => void;
}

/** The state of the four steps, for a new parcel and, with `publishedStart`, for an edit. */
export function useParcelWizard(
  initialContent: DraftContent,
  publishedStart?: CalendarDate,
): Wizard {
  const { step: initialStep, photoIds: initialPhotoIds } = initialContent;
  const defaultValues = toTypedValues(initialContent);
  const t = useTranslation();
  const showToast = useToast();
  const resolver = zodResolver(createParcelSchema(useFieldSchemas(), t, publishedStart));
  const form = useForm<TypedValues, unknown, ParsedValues>({ defaultValues, resolver });
  const { isDirty } = useFormState({ control: form.control });
  const showFormError = useFormErrorHandler(form);
  const photos = usePhotoUploads('parcel', initialPhotoIds);
  const [step, setStep] = useState(initialStep);
  const hasPhotoChanges = photos.isIncomplete || photos.photoIds.join() !== initialPhotoIds.join();
  useErrorClearing(form);

  function openStepOfFields(fieldPaths: string[]): void {
    setStep((currentStep) => findStepOfFields(fieldPaths) ?? currentStep);
  }

  function getContent(): DraftContent {
    return toDraftContent({ ...form.getValues(), step, photoIds: photos.photoIds });
  }

  function validatePhotos(): boolean {
    if (photos.isIncomplete) {
      setStep('item');
      showToast({
        tone: 'warning',
        title: t('posting.item.photoPending'),
        message: t('posting.item.photoPendingHint'),
      });
    }
    return !photos.isIncomplete;
  }

  return {
    form,
    photos,
    step,
    setStep,
    hasChanges: isDirty || hasPhotoChanges,
    getContent,
    submitDraft: (onReady) => {
      if (validatePhotos()) {
        onReady(getContent());
      }
    },
    submitParcel: (onValid) => {
      if (validatePhotos()) {
        void form.handleSubmit(
          (values) => onValid({ ...values, photoIds: photos.photoIds }),
          (errors) => openStepOfFields(Object.keys(errors)),
        )();
      }
    },
    showError: (error) => {
      showFormError(error);
      openStepOfFields(getErrorBody(error)?.fieldErrors?.map(({ field }) => field) ?? []);
    },
  };
}

/** "Next" validates without submitting, so react-hook-form would keep an edited field's error. */
function useErrorClearing({ subscribe, getFieldState, clearErrors }: WizardForm): void {
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ name }) => {
          const fieldPath = name as FieldPath<TypedValues> | undefined;
          if (fieldPath && getFieldState(fieldPath).invalid) {
            clearErrors(fieldPath);
          }
        },
      }),
    [subscribe, getFieldState, clearErrors],
  );
}
