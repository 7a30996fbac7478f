import { z } from 'zod';

export const operatorEnvironmentSchema = z.object({
  OPERATOR_NAME: z.string(),
  OPERATOR_LEGAL_FORM: z.string(),
  OPERATOR_ADDRESS: z.string(),
  OPERATOR_REGISTRATION: z.string(),
  OPERATOR_VAT_NUMBER: z.string(),
  OPERATOR_VAT_PERCENT: z.coerce.number().positive().max(30).default(20),
  OPERATOR_EMAIL: z.email(),
  OPERATOR_PHONE: z.string(),
  OPERATOR_DIRECTOR: z.string(),
  OPERATOR_HOST: z.string(),
  OPERATOR_MEDIATOR: z.string(),
  OPERATOR_INSURER: z.string(),
  OPERATOR_PAYMENT_PROVIDER: z.string(),
});

/** The company that runs this service, as invoices and legal pages name it. */
export interface Operator {
  name: string;
  legalForm: string;
  address: string;
  registration: string;
  vatNumber: string;
  vatPercent: number;
  email: string;
  phone: string;
  director: string;
  host: string;
  mediator: string;
  insurer: string;
  paymentProvider: string;
}

export function toOperator(environment: z.output<typeof operatorEnvironmentSchema>): Operator {
  return {
    name: environment.OPERATOR_NAME,
    legalForm: environment.OPERATOR_LEGAL_FORM,
    address: environment.OPERATOR_ADDRESS,
    registration: environment.OPERATOR_REGISTRATION,
    vatNumber: environment.OPERATOR_VAT_NUMBER,
    vatPercent: environment.OPERATOR_VAT_PERCENT,
    email: environment.OPERATOR_EMAIL,
    phone: environment.OPERATOR_PHONE,
    director: environment.OPERATOR_DIRECTOR,
    host: environment.OPERATOR_HOST,
    mediator: environment.OPERATOR_MEDIATOR,
    insurer: environment.OPERATOR_INSURER,
    paymentProvider: environment.OPERATOR_PAYMENT_PROVIDER,
  };
}
