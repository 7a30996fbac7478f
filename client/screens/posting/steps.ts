import type { DraftContent, PostingStep } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

export const STEPS: PostingStep[] = ['item', 'addresses', 'dates', 'price'];

export const STEP_FIELDS = {
  item: ['items', 'title', 'fragile', 'description'],
  addresses: ['pickup', 'drop'],
  dates: ['windowStart', 'windowEnd', 'urgent'],
  price: ['suggestedPrice', 'coverLevelCents'],
} satisfies Record<PostingStep, (keyof DraftContent)[]>;

/** Returns the first step that shows one of `fieldPaths`, such as `pickup.contactPhone`. */
export function findStepOfFields(fieldPaths: string[]): PostingStep | undefined {
  return STEPS.find((step) => fieldPaths.some((path) => isShownInStep(path, step)));
}

function isShownInStep(fieldPath: string, step: PostingStep): boolean {
  const [fieldName, nestedName] = fieldPath.split('.');
  return nestedName === 'hours'
    ? step === 'dates'
    : STEP_FIELDS[step].some((name) => name === fieldName);
}

/** "Step 2 of 4". */
export function describeStepPosition(step: PostingStep, t: Translate): string {
  return t('posting.stepPosition', { position: STEPS.indexOf(step) + 1, total: STEPS.length });
}
