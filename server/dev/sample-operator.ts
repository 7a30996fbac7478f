import { operatorEnvironmentSchema, toOperator } from '../src/config/operator.js';

/** A company that does not exist. */
export const SAMPLE_OPERATOR_VARIABLES = {
  OPERATOR_NAME: 'Hayon Exemple',
  OPERATOR_LEGAL_FORM: 'SAS au capital de 10 000 €',
  OPERATOR_ADDRESS: '1 rue de l’Exemple, 69002 Lyon',
  OPERATOR_REGISTRATION: 'RCS Lyon 000 000 018',
  OPERATOR_VAT_NUMBER: 'FR66000000018',
  OPERATOR_EMAIL: 'hello@hayon.test',
  OPERATOR_PHONE: '04 65 71 00 00',
  OPERATOR_DIRECTOR: 'Dominique Exemple',
  OPERATOR_HOST: 'Hébergeur Exemple, 2 rue de l’Exemple, 75002 Paris, 01 99 00 00 00',
  OPERATOR_MEDIATOR: 'Médiation Exemple, 3 rue de l’Exemple, 75002 Paris, mediation.example',
  OPERATOR_INSURER: 'Assurances Exemple',
  OPERATOR_PAYMENT_PROVIDER: 'Paiements Exemple',
};

export const SAMPLE_OPERATOR = toOperator(
  operatorEnvironmentSchema.parse(SAMPLE_OPERATOR_VARIABLES),
);
