import { useEffect, useRef } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';

import type { DraftItem, ItemPreset } from '@api/types.gen';
import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { PARCEL_LIMITS, type WizardForm } from '../parcel-form';
import { EMPTY_ITEM, MEASUREMENT_FIELDS } from './item-form';
import { createPresetItem } from './presets';
import { suggestTitle } from './suggest-title';

export interface ItemLines {
  lines: (DraftItem & { id: string })[];
  addLine: (item: DraftItem) => void;
  /** A quantity of 0 removes the line. */
  setQuantity: (index: number, quantity: number) => void;
  togglePreset: (preset: ItemPreset) => void;
}

/** The form's items. It always has at least one line, which can be empty. */
export function useItemLines(form: WizardForm): ItemLines {
  const { control, setValue, clearErrors } = form;
  const t = useTranslation();
  const showToast = useToast();
  const { fields, append, remove, replace } = useFieldArray({ control, name: 'items' });
  const items = useWatch({ control, name: 'items' });
  useSuggestedTitle(form, suggestTitle(items, t));

  function addLine(item: DraftItem): void {
    const limit = PARCEL_LIMITS.items.maxItems;
    if (items.length < limit) {
      append(item, { shouldFocus: item.preset === null });
      clearErrors('items');
    } else {
      showToast({ tone: 'warning', title: t('posting.item.lineLimit', { limit }) });
    }
  }

  function setQuantity(index: number, quantity: number): void {
    if (quantity > 0) {
      setValue(`items.${index}.quantity`, quantity, { shouldDirty: true });
    } else if (items.length > 1) {
      remove(index);
    } else {
      replace([EMPTY_ITEM]);
    }
    clearErrors('items');
  }

  function togglePreset(preset: ItemPreset): void {
    const index = items.findIndex((item) => item.preset === preset);
    if (index !== -1) {
      setQuantity(index, 0);
    } else if (items.length === 1 && items.every(isUnspecified)) {
      replace([createPresetItem(preset, t)]);
      clearErrors('items');
    } else {
      addLine(createPresetItem(preset, t));
    }
  }

  const lines = fields.map((field, index) => ({ ...field, ...items[index] }));
  return { lines, addLine, setQuantity, togglePreset };
}

/** The title follows `suggestion` until the sender types their own. */
function useSuggestedTitle({ getValues, setValue }: WizardForm, suggestion: string): void {
  const previousSuggestion = useRef(suggestion);
  useEffect(() => {
    const isSuggested = ['', previousSuggestion.current].includes(getValues('title'));
    if (isSuggested && suggestion !== previousSuggestion.current) {
      setValue('title', suggestion, { shouldDirty: true });
    }
    previousSuggestion.current = suggestion;
  }, [suggestion, getValues, setValue]);
}

function isUnspecified(item: DraftItem): boolean {
  return item.preset === null && MEASUREMENT_FIELDS.some((name) => item[name] === '');
}
