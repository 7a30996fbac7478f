import { z } from 'zod';

import { ReasonFormSchema, TicketAnswerFormSchema } from '@api/schemas.gen';
import { parseCents } from '@shared/parse-number';

const { minLength, maxLength } = ReasonFormSchema.properties.reason;
const MAX_MESSAGE_LENGTH = TicketAnswerFormSchema.properties.body.maxLength;

const AMOUNT_ERRORS = {
  not_a_number: 'Enter an amount, such as 12.50.',
  ambiguous_number: 'Write it as 1200 or as 1.20.',
  too_precise: 'Use at most two decimals.',
};

export const reasonFormSchema = z.object({
  reason: z
    .string()
    .trim()
    .min(minLength, 'Give a reason in a few words.')
    .max(maxLength, `Use at most ${maxLength} characters.`),
});

export const messageFormSchema = z.object({
  body: z
    .string()
    .trim()
    .min(1, 'Write a message first.')
    .max(MAX_MESSAGE_LENGTH, `Use at most ${MAX_MESSAGE_LENGTH} characters.`),
});

/** Parses euros as typed into cents. An empty field is 0. */
export const amountSchema = z.string().transform((text, context) => {
  const { value, error } = parseCents(text.trim() || '0');
  if (error) {
    context.addIssue(AMOUNT_ERRORS[error]);
    return z.NEVER;
  }
  return value;
});
