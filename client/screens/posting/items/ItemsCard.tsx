import { type ReactNode, useState } from 'react';
import { useFormState } from 'react-hook-form';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import type { WizardForm } from '../parcel-form';
import { EMPTY_ITEM } from './item-form';
import { ItemFields } from './ItemFields';
import { ItemRow } from './ItemRow';
import { SizeNotice } from './SizeNotice';
import type { ItemLines } from './useItemLines';
import { useLoad } from './useLoad';

interface ItemsCardProps {
  form: WizardForm;
  itemLines: ItemLines;
}

/** A single line keeps its fields open. Of several, the tapped one and those with an error open. */
export function ItemsCard({ form, itemLines }: ItemsCardProps): ReactNode {
  const t = useTranslation();
  const { lines, addLine, setQuantity } = itemLines;
  const { errors } = useFormState({ control: form.control, name: 'items' });
  const load = useLoad(form.control);
  const [openIndex, setOpenIndex] = useState<number>();
  const isSingleLine = lines.length === 1;

  function addEmptyLine(): void {
    setOpenIndex(lines.length);
    addLine(EMPTY_ITEM);
  }

  function changeQuantity(index: number, quantity: number): void {
    if (quantity === 0) {
      setOpenIndex(undefined);
    }
    setQuantity(index, quantity);
  }

  return (
    <Card padding="md" style={{ paddingBottom: SPACING.xs }}>
      {lines.map((line, index) => {
        const isOpen = isSingleLine || index === openIndex || Boolean(errors.items?.[index]);
        return (
          <Column key={line.id} gap="md">
            <ItemRow
              item={line}
              isOpen={isOpen}
              onToggle={isSingleLine ? undefined : () => setOpenIndex(isOpen ? undefined : index)}
              onChangeQuantity={(quantity) => changeQuantity(index, quantity)}
            />
            {isOpen && (
              <ItemFields form={form} index={index} hasName={!isSingleLine || line.quantity > 1} />
            )}
          </Column>
        );
      })}
      <Column gap="xs">
        {load && <SizeNotice load={load} />}
        <Button
          isCompact
          variant="text"
          icon="plus"
          label={t('posting.item.add')}
          onPress={addEmptyLine}
        />
      </Column>
    </Card>
  );
}
