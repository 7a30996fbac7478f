import { useWatch } from 'react-hook-form';

import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import type { WizardForm } from '../parcel-form';
import { createItemSchema, type Load, measureLoad } from './item-form';

/** The totals of the form's items, or undefined until every item is valid. */
export function useLoad(control: WizardForm['control']): Load | undefined {
  const itemsSchema = createItemSchema(useFieldSchemas()).array().min(1);
  const items = itemsSchema.safeParse(useWatch({ control, name: 'items' })).data;
  return items && measureLoad(items);
}
