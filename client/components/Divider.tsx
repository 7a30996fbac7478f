import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useTheme } from '@/hooks/useTheme';

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useTheme().border }} />;
}
