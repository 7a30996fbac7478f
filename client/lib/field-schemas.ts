import { z } from 'zod';

import { parseCents, type ParsedNumber, parseNumber } from '@shared/parse-number';
import type { Translate } from '@/i18n/translate';
import type { Formatters } from './formatters';

/** Limits come from `@api/schemas.gen`, such as `ParcelFormSchema.properties.title`. */
interface TextLimits {
  minLength?: number;
  maxLength: number;
}

interface NumberLimits {
  minimum: number;
  maximum: number;
}

type NumberField = z.ZodType<number, string>;

/** Schemas that turn what the user typed into what the API takes, with errors in their language. */
export interface FieldSchemas {
  createTextField: (limits: TextLimits) => z.ZodString;
  createDecimalField: (limits: NumberLimits) => NumberField;
  createIntegerField: (limits: NumberLimits) => NumberField;
  /** Takes euros; the limits and the output are in cents. */
  createCentsField: (limits: NumberLimits) => NumberField;
}

export function createFieldSchemas(
  t: Translate,
  { formatEuros, formatNumber }: Formatters,
): FieldSchemas {
  function createNumberField(
    { minimum, maximum }: NumberLimits,
    parseText: (text: string) => ParsedNumber,
    formatLimit: (limit: number) => string,
  ): NumberField {
    return z
      .string()
      .transform((text, context) => {
        const { value, error } = parseText(text);
        if (error) {
          context.addIssue(t(`fieldErrors.${text.trim() === '' ? 'required' : error}`));
          return z.NEVER;
        }
        return value;
      })
      .pipe(
        z
          .number(t('fieldErrors.not_a_number'))
          .min(minimum, t('fieldErrors.too_small', { limit: formatLimit(minimum) }))
          .max(maximum, t('fieldErrors.too_large', { limit: formatLimit(maximum) })),
      );
  }

  return {
    createTextField: ({ minLength = 0, maxLength }) =>
      z
        .string()
        .trim()
        .min(minLength, {
          error: ({ input }) =>
            t(input === '' ? 'fieldErrors.required' : 'fieldErrors.too_short', {
              limit: minLength,
            }),
        })
        .max(maxLength, t('fieldErrors.too_long', { limit: formatNumber(maxLength) })),
    createDecimalField: (limits) => createNumberField(limits, parseNumber, formatNumber),
    createIntegerField: (limits) =>
      createNumberField(limits, parseNumber, formatNumber).refine(
        Number.isInteger,
        t('fieldErrors.not_whole'),
      ),
    createCentsField: (limits) => createNumberField(limits, parseCents, formatEuros),
  };
}
