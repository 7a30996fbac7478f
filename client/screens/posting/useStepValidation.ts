import { getISODay } from 'date-fns/getISODay';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { validateStops } from '@api/sdk.gen';
import type { CalendarDate, DoorHours, PostingStep } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { WEEKDAYS } from '@/domain/weekdays';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useIsOnline } from '@/hooks/useIsOnline';
import { useTranslation } from '@/hooks/useTranslation';
import { addCalendarDays } from '@/lib/calendar';
import { STOP_NAMES, type WizardForm } from './parcel-form';
import { STEP_FIELDS } from './steps';
import { createStopSchema } from './stops/stop-form';

const SERVER_VALIDATION_TIMEOUT_MS = 3000;

interface StepValidation {
  /** Shows each error under its field, and resolves to false when there is one. */
  validateStep: (step: PostingStep) => Promise<boolean>;
  isValidating: boolean;
}

export function useStepValidation(form: WizardForm, onHoursError: () => void): StepValidation {
  const t = useTranslation();
  const isOnline = useIsOnline();
  const stopSchema = createStopSchema(useFieldSchemas(), t);
  const showFormError = useFormErrorHandler(form);
  const [isValidating, setIsValidating] = useState(false);

  /** Only the API knows phone numbers and roads. With no answer, publishing validates them later. */
  async function validateAddresses(): Promise<boolean> {
    const { pickup, drop } = form.getValues();
    setIsValidating(true);
    const error = await validateStops({
      body: { pickup: stopSchema.parse(pickup), drop: stopSchema.parse(drop) },
      timeout: SERVER_VALIDATION_TIMEOUT_MS,
    }).then(
      () => undefined,
      (reason: unknown) => reason,
    );
    setIsValidating(false);
    const isRefused = getErrorBody(error)?.fieldErrors !== undefined;
    if (isRefused) {
      showFormError(error);
    }
    return !isRefused;
  }

  function validateHours(): boolean {
    const { windowStart, windowEnd, ...stops } = form.getValues();
    const closedStopNames = STOP_NAMES.filter(
      (name) =>
        windowStart && windowEnd && !isDoorOpenBetween(stops[name].hours, windowStart, windowEnd),
    );
    for (const name of closedStopNames) {
      form.setError(`${name}.hours`, { message: t('fieldErrors.hours_outside_window') });
      onHoursError();
    }
    return closedStopNames.length === 0;
  }

  async function validateStep(step: PostingStep): Promise<boolean> {
    if (!(await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) {
      return false;
    }
    if (step === 'addresses' && isOnline) {
      return validateAddresses();
    }
    return step !== 'dates' || validateHours();
  }

  return { validateStep, isValidating };
}

/** Whether someone is at the door on a day from `start` to `end`, both included. */
function isDoorOpenBetween(hours: DoorHours, start: CalendarDate, end: CalendarDate): boolean {
  const firstWeekDates = WEEKDAYS.map((_, index) => addCalendarDays(start, index));
  const weekdays = firstWeekDates
    .filter((date) => date <= end)
    .map((date) => getISODay(parseISO(date)));
  return hours.length === 0 || hours.some(({ weekday }) => weekdays.includes(weekday));
}
