import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { useTranslation } from '@/hooks/useTranslation';
import { FloatingSurface } from './FloatingSurface';

export function SendParcelButton(): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <FloatingSurface shape="pill">
      <Button
        grow
        isCompact
        tone="sender"
        icon="plus"
        label={t('common.sendParcel')}
        onPress={() => navigation.navigate('PostParcel')}
      />
    </FloatingSurface>
  );
}
