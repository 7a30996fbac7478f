import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTranslation } from '@/hooks/useTranslation';
import { Icon } from '../Icon';

/** Follows the name of a user whose identity the payment provider has verified. */
export function VerifiedMark(): ReactNode {
  const t = useTranslation();
  return (
    <View accessible role="img" aria-label={t('wallet.verification.badge')}>
      <Icon name="check-circle" size={16} color="success" />
    </View>
  );
}
