import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, SIZES, SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { Column, Row } from './Stack';

interface HeaderProps {
  title: string;
  /** An `IconButton`, or a compact `Button`. */
  action?: ReactNode;
}

interface ScreenHeaderProps extends HeaderProps {
  subtitle?: string;
  /** Shows a cross in place of the back arrow, for a task that slid up from the bottom. */
  isClosable?: boolean;
  onBack?: () => void;
}

export function ScreenHeader({
  title,
  subtitle,
  action,
  isClosable,
  onBack,
}: ScreenHeaderProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const [actionWidth, setActionWidth] = useState<number>(SIZES.touchTarget);
  return (
    <Row style={styles.screenHeader}>
      {/* As wide as the action, to centre the title, unless the title needs the width. */}
      <Row style={[styles.backSide, { flexBasis: actionWidth }]}>
        <IconButton
          icon={isClosable ? 'x' : 'chevron-left'}
          label={t(isClosable ? 'common.close' : 'common.back')}
          onPress={onBack ?? navigation.goBack}
        />
      </Row>
      <Column align="center" style={styles.titles}>
        <AppText
          role="heading"
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
        >
          {title}
        </AppText>
        {subtitle ? (
          <AppText
            selectable
            variant="caption"
            color="muted"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          >
            {subtitle}
          </AppText>
        ) : null}
      </Column>
      <Row justify="flex-end" style={styles.actionSide}>
        <Row
          onLayout={({ nativeEvent }) => setActionWidth(nativeEvent.layout.width)}
          style={styles.action}
        >
          {action}
        </Row>
      </Row>
    </Row>
  );
}

/** The large title of a tab. */
export function TabHeader({ title, action }: HeaderProps): ReactNode {
  return (
    <Row wrap gap="sm" justify="space-between" style={styles.tabHeader}>
      <AppText role="heading" variant="pageTitle">
        {title}
      </AppText>
      {action}
    </Row>
  );
}

const styles = StyleSheet.create({
  titles: { flexShrink: 1 },
  screenHeader: { minHeight: SIZES.header, paddingHorizontal: SPACING.sm },
  backSide: { flexGrow: 1, flexShrink: 1000, minWidth: SIZES.touchTarget },
  // No `flexBasis`: a phone wraps a button to its parent's width, where a browser lets it overflow.
  actionSide: { flexGrow: 1 },
  action: { minWidth: SIZES.touchTarget },
  tabHeader: {
    minHeight: SIZES.touchTarget + 2 * SPACING.sm,
    alignContent: 'center',
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
  },
});
