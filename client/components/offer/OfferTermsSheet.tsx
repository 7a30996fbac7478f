import { type ReactNode, useRef } from 'react';
import type { ScrollView } from 'react-native';

import type { OfferForm, ParcelSummary, Schedule } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useSeenValue } from '@/hooks/useSeenValue';
import { useTranslation } from '@/hooks/useTranslation';
import { formatRoute } from '@/lib/formatters';
import { Button } from '../Button';
import { FieldMessage } from '../form/Field';
import { ScheduleFields } from '../schedule/ScheduleFields';
import { useScheduleField } from '../schedule/useScheduleField';
import { Sheet } from '../Sheet';
import { PriceField, usePriceForm } from './PriceField';

interface OfferTermsSheetProps<Subject> {
  parcel: ParcelSummary;
  /** What the request's `expectedVersion` refers to: the parcel, or the offer that is changed. */
  subject: Subject;
  renderConflict: (before: Subject, after: Subject) => ReactNode;
  initialPriceCents: number;
  initialSchedule?: Schedule;
  texts: { title: string; submit: string; success: string };
  sendTerms: (terms: OfferForm) => Promise<unknown>;
  onClose: () => void;
}

/** A driver's price and schedule, for a new offer or a change to one. */
export function OfferTermsSheet<Subject extends { version: number }>({
  parcel,
  subject,
  renderConflict,
  initialPriceCents,
  initialSchedule,
  texts,
  sendTerms,
  onClose,
}: OfferTermsSheetProps<Subject>): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const scrollViewRef = useRef<ScrollView>(null);
  const form = usePriceForm(initialPriceCents);
  const handleFormError = useFormErrorHandler(form);
  const scheduleField = useScheduleField(parcel.id, initialSchedule);
  const { pickup, delivery } = scheduleField.selection ?? {};
  const sendMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: parcel.id }],
    mutationFn: sendTerms,
    onSuccess: () => {
      showToast({ tone: 'success', title: texts.success });
      onClose();
    },
    onError: (error) => {
      if (getErrorBody(error)?.code === 'conflict') {
        // The conflict's notice is at the top.
        scrollViewRef.current?.scrollTo({ y: 0, animated: false });
      } else if (!scheduleField.handleError(error)) {
        handleFormError(error);
      }
    },
  });
  const { initial, seen } = useSeenValue(subject, sendMutation.error);

  function submitTerms({ priceCents }: { priceCents: number }): void {
    if (!pickup || !delivery) {
      showToast({ tone: 'error', title: t('common.offline.title') });
      return;
    }
    sendMutation.mutate({
      priceCents,
      pickupDate: pickup.date,
      pickupSlot: pickup.slot,
      deliveryDate: delivery.date,
      deliverySlot: delivery.slot,
      expectedVersion: seen.version,
    });
  }

  return (
    <Sheet
      title={texts.title}
      subtitle={`${parcel.title} · ${formatRoute(parcel.pickupTown, parcel.dropTown)}`}
      scrollViewRef={scrollViewRef}
      onClose={onClose}
      footer={
        <>
          <FieldMessage error={scheduleField.error} />
          <Button
            label={texts.submit}
            disabled={!pickup && isOnline}
            isBusy={sendMutation.isPending}
            onPress={form.handleSubmit(submitTerms)}
          />
        </>
      }
    >
      {seen !== initial && renderConflict(initial, seen)}
      <PriceField
        form={form}
        label={t('parcelDetail.offer.price')}
        hint={t('parcelDetail.offer.priceHint')}
      />
      <ScheduleFields field={scheduleField} />
    </Sheet>
  );
}
