import { generateNumericCode } from '../../../common/secrets.js';

export const HANDOVER_CODE_LENGTH = 4;

/** The driver knows the pickup code, so the delivery code must differ from it. */
export function generateHandoverCodes(): { pickupCode: string; deliveryCode: string } {
  const pickupCode = generateNumericCode(HANDOVER_CODE_LENGTH);
  const deliveryCode = generateNumericCode(HANDOVER_CODE_LENGTH);
  return pickupCode === deliveryCode ? generateHandoverCodes() : { pickupCode, deliveryCode };
}
