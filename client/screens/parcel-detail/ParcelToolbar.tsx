import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { ParcelDetail } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { IconButton } from '@/components/IconButton';
import { Row } from '@/components/Stack';
import { COMPACT_FONT_SCALE_LIMIT, SIZES, SPACING } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { ParcelMenu } from './ParcelMenu';

/** The height below the status bar. */
export const TOOLBAR_HEIGHT = SIZES.touchTarget + 2 * SPACING.sm;

interface ParcelToolbarProps {
  parcel: ParcelDetail;
  /** Undefined while the picture is behind the toolbar. */
  backgroundColor: string | undefined;
}

/** The back button and the menu, fixed above the scrolling content. */
export function ParcelToolbar({ parcel, backgroundColor }: ParcelToolbarProps): ReactNode {
  const t = useTranslation();
  const { border } = useTheme();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  return (
    <Row
      gap="sm"
      justify="space-between"
      style={[
        styles.toolbar,
        { paddingTop: insets.top + SPACING.sm },
        backgroundColor
          ? { backgroundColor, borderColor: border, borderBottomWidth: 1 }
          : styles.transparent,
      ]}
    >
      <IconButton
        icon="chevron-left"
        variant="surface"
        label={t('common.back')}
        onPress={navigation.goBack}
      />
      {backgroundColor !== undefined && (
        <AppText
          grow
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {parcel.title}
        </AppText>
      )}
      {parcel.viewerRole !== 'sender' && <ParcelMenu parcel={parcel} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    // It precedes the content, so that screen readers reach the back button first.
    zIndex: 1,
    top: 0,
    left: 0,
    right: 0,
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
  },
  transparent: { pointerEvents: 'box-none' },
});
