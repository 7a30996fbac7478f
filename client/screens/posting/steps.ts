import type { DraftContent, PostingStep } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

export const STEPS: PostingStep[] = ['item', 'addresses', 'dates', 'price'];

export const STEP_FIELDS = {
  item: ['title', 'lengthCm', 'widthCm', 'heightCm', 'weightKg', 'fragile', 'description'],
  addresses: ['pickup', 'drop'],
  dates: ['windowStart', 'windowEnd', 'urgent'],
  price: ['suggestedPrice', 'coverLevelCents'],
} satisfies Record<PostingStep, (keyof DraftContent)[]>;

/** Returns the first step that shows one of `fieldPaths`, such as `pickup.contactPhone`. */
export function findStepOfFields(fieldPaths: string[]): PostingStep | undefined {
  const fieldNames = fieldPaths.map((path) => path.split('.')[0]);
  return STEPS.find((step) => STEP_FIELDS[step].some((name) => fieldNames.includes(name)));
}

/** "Step 2 of 4". */
export function describeStepPosition(step: PostingStep, t: Translate): string {
  return t('posting.stepPosition', { position: STEPS.indexOf(step) + 1, total: STEPS.length });
}
