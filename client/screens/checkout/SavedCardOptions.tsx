import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconDisc } from '@/components/IconDisc';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { SPACING } from '@/constants/layout';
import { describeCardExpiry, formatCardName } from '@/domain/saved-card';
import { useTranslation } from '@/hooks/useTranslation';
import type { PaymentMethod } from './usePaymentMethod';

export function SavedCardOptions({ method }: { method: PaymentMethod }): ReactNode {
  const t = useTranslation();
  const { savedCards, selectedCard, selectCard } = method;
  if (savedCards.every((card) => card.isExpired)) {
    return null;
  }
  return (
    <Column role="radiogroup" aria-label={t('checkout.cards.payWith')} gap="sm">
      <AppText variant="label">{t('checkout.cards.payWith')}</AppText>
      {savedCards.map((card) => (
        <CardOption
          key={card.id}
          icon="credit-card"
          label={formatCardName(card)}
          description={describeCardExpiry(card, t)}
          isExpired={card.isExpired}
          isSelected={card === selectedCard}
          onPress={() => selectCard(card.id)}
        />
      ))}
      <CardOption
        icon="plus"
        label={t('checkout.cards.another')}
        isSelected={!selectedCard}
        onPress={() => selectCard(null)}
      />
    </Column>
  );
}

interface CardOptionProps {
  icon: IconName;
  label: string;
  description?: string;
  isExpired?: boolean;
  isSelected: boolean;
  onPress: () => void;
}

function CardOption({
  icon,
  label,
  description,
  isExpired,
  isSelected,
  onPress,
}: CardOptionProps): ReactNode {
  const content = (
    <Card padding="md" isHighlighted={isSelected} style={isSelected && styles.selected}>
      <Row gap="md" accessible={isExpired}>
        <IconDisc icon={icon} tone={isSelected ? undefined : 'neutral'} size={40} />
        <Column grow>
          <AppText variant="subheading" color={isExpired ? 'muted' : 'text'}>
            {label}
          </AppText>
          {description ? (
            <AppText variant="small" color={isExpired ? 'error' : 'muted'}>
              {description}
            </AppText>
          ) : null}
        </Column>
        {isSelected && <Icon name="check-circle" color="accent" />}
      </Row>
    </Card>
  );
  if (isExpired) {
    return content;
  }
  return (
    <Touchable role="radio" aria-checked={isSelected} onPress={onPress}>
      {content}
    </Touchable>
  );
}

// The thicker border would otherwise move the content.
const styles = StyleSheet.create({ selected: { padding: SPACING.md - 1 } });
