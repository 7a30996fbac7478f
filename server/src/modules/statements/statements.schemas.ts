import { z } from 'zod';

export const periodSchema = z
  .string()
  .regex(/^2\d{3}(-(0[1-9]|1[0-2]))?$/)
  .describe('A year or a month in Europe/Paris: `2027` or `2027-03`.');

export const statementQuerySchema = z.object({ format: z.enum(['pdf', 'csv']).default('pdf') });
export type StatementQuery = z.output<typeof statementQuerySchema>;

export const earningsQuerySchema = z.object({
  year: z.coerce
    .number()
    .int()
    .min(2000)
    .max(2999)
    .optional()
    .describe('Defaults to the latest year with a statement.'),
});
export type EarningsQuery = z.output<typeof earningsQuerySchema>;

const monthlyEarningsSchema = z
  .object({ period: z.string().describe('Such as `2027-03`.'), earnedCents: z.int() })
  .meta({ id: 'MonthlyEarnings' });

export const yearlyEarningsSchema = z
  .object({
    year: z.int(),
    years: z.array(z.int()).describe('The years with a statement, latest first.'),
    earnedCents: z.int(),
    deliveryCount: z.int(),
    averagePriceCents: z.int(),
    co2SavedKg: z.int(),
    months: z.array(monthlyEarningsSchema).describe('The months with a statement, latest first.'),
  })
  .meta({ id: 'YearlyEarnings' });
export type YearlyEarnings = z.input<typeof yearlyEarningsSchema>;
