import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '@/constants/layout';
import type { LegalPage } from '@/constants/legal-pages';
import { useOpenLegalPage } from '@/hooks/useOpenLegalPage';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface LegalLinkProps {
  page: LegalPage;
  sectionId?: string;
  /** Defaults to the page's title. */
  label?: string;
}

export function LegalLink({ page, sectionId, label }: LegalLinkProps): ReactNode {
  const t = useTranslation();
  const openLegalPage = useOpenLegalPage();
  return (
    <Touchable role="link" onPress={() => openLegalPage(page, sectionId)} style={styles.link}>
      <AppText variant="label" color="accent">
        {label ?? t(`legal.pages.${page}`)}
      </AppText>
      <Icon name="arrow-up-right" size={14} color="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: SIZES.touchTarget,
    maxWidth: '100%',
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
});
