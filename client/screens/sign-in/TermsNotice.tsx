import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { LegalLink } from '@/components/LegalLink';
import { Column, Row } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';

export function TermsNotice(): ReactNode {
  const t = useTranslation();
  return (
    <Column>
      <AppText variant="caption" color="muted" align="center">
        {t('legal.acceptance')}
      </AppText>
      <Row wrap justify="center" style={styles.links}>
        <LegalLink page="terms" label={t('legal.termsLink')} />
        <LegalLink page="privacy" />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ links: { columnGap: SPACING.xl } });
