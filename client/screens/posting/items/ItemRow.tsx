import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftItem } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ParcelThumbnail } from '@/components/parcel/ParcelThumbnail';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { WrappingCell } from '@/components/WrappingCell';
import { SIZES } from '@/constants/layout';
import { describeUnit } from '@/domain/parcel-load';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormatters } from '@/hooks/useFormatters';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';
import { useTranslation } from '@/hooks/useTranslation';
import { createItemSchema, ITEM_LIMITS } from './item-form';

interface ItemRowProps {
  item: DraftItem;
  isOpen: boolean;
  /** Absent when the line's fields cannot be closed. */
  onToggle?: () => void;
  onChangeQuantity: (quantity: number) => void;
}

export function ItemRow({ item, isOpen, onToggle, onChangeQuantity }: ItemRowProps): ReactNode {
  const t = useTranslation();
  const formatters = useFormatters();
  const isNarrowScreen = useIsNarrowScreen();
  const unit = createItemSchema(useFieldSchemas()).safeParse(item).data;
  const name = item.name || t('posting.item.unnamed');
  const { quantity } = item;
  const isRemovable = quantity === 1 && (onToggle !== undefined || item.preset !== null);

  const summary = (
    <Row gap="sm" style={styles.summary}>
      {!isNarrowScreen && (
        <ParcelThumbnail photoId={null} preset={item.preset} size={SIZES.touchTarget} />
      )}
      <Column grow>
        <Row gap="xs">
          <AppText variant="subheading" numberOfLines={1}>
            {name}
          </AppText>
          {onToggle && (
            <Icon name={isOpen ? 'chevron-up' : 'chevron-down'} size={16} color="muted" />
          )}
        </Row>
        {unit && !isOpen && (
          <AppText variant="caption" color="muted">
            {describeUnit(unit, formatters)}
          </AppText>
        )}
      </Column>
    </Row>
  );
  return (
    <Row wrap gap="xs" justify="flex-end">
      <WrappingCell minWidth={140}>
        {onToggle ? (
          <Touchable aria-expanded={isOpen} onPress={onToggle}>
            {summary}
          </Touchable>
        ) : (
          summary
        )}
      </WrappingCell>
      <Row>
        <IconButton
          icon={isRemovable ? 'trash-2' : 'minus'}
          variant="subtle"
          label={t(isRemovable ? 'posting.item.remove' : 'posting.item.decrease', { name })}
          disabled={quantity === 1 && !isRemovable}
          onPress={() => onChangeQuantity(quantity - 1)}
        />
        <AppText variant="subheading" align="center" isTabular style={styles.quantity}>
          {quantity}
        </AppText>
        <IconButton
          icon="plus"
          variant="tinted"
          label={t('posting.item.increase', { name })}
          disabled={quantity === ITEM_LIMITS.quantity.maximum}
          onPress={() => onChangeQuantity(quantity + 1)}
        />
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  summary: { minHeight: SIZES.touchTarget },
  quantity: { minWidth: 26 },
});
