import { zodResolver } from '@hookform/resolvers/zod';
import { differenceInYears } from 'date-fns';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { z } from 'zod';

import { getToday } from '@/lib/format';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { TextField } from '../ui/Field';
import type { Period } from './usePeriod';

const MAX_YEAR_COUNT = 5;

const dateSchema = z.iso
  .date({ error: 'Enter a date.', abort: true })
  .refine((date) => date <= getToday(), 'Choose today or an earlier day.');

const periodSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .refine(({ startDate, endDate }) => startDate <= endDate, {
    path: ['endDate'],
    error: 'This is before the first day.',
  })
  .refine(({ startDate, endDate }) => differenceInYears(endDate, startDate) < MAX_YEAR_COUNT, {
    path: ['startDate'],
    error: `Choose ${MAX_YEAR_COUNT} years at most.`,
  });

export function PeriodForm({
  period,
  onSubmit,
}: {
  period: Period;
  onSubmit: (period: Period) => void;
}): ReactNode {
  const { register, handleSubmit, formState } = useForm({
    resolver: zodResolver(periodSchema),
    defaultValues: period,
  });
  const { errors } = formState;
  return (
    <Card>
      <form
        noValidate
        onSubmit={handleSubmit((values) => onSubmit(values))}
        className="flex flex-wrap items-start gap-3"
      >
        <TextField
          type="date"
          label="First day"
          error={errors.startDate?.message}
          {...register('startDate')}
        />
        <TextField
          type="date"
          label="Last day"
          error={errors.endDate?.message}
          {...register('endDate')}
        />
        <Button type="submit" variant="primary" className="mt-6.5">
          Show
        </Button>
      </form>
    </Card>
  );
}
