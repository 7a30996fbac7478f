import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/AppText';
import { Column, Row } from '@/components/Stack';
import { GRADIENTS } from '@/constants/colors';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import { LogoMark, WelcomeScene } from './brand-artwork';

/** In a shorter window, the pitch would push the terms off the screen. */
const MIN_HEIGHT_WITH_PITCH = 660;

export function WelcomeHero(): ReactNode {
  const t = useTranslation();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  return (
    <LinearGradient
      colors={GRADIENTS.driver}
      start={[0.2, 0]}
      end={[0.8, 1]}
      style={[styles.hero, { paddingTop: insets.top + SPACING.xxl }]}
    >
      <Column gap="md" style={styles.texts}>
        <Row gap="sm" style={styles.brand}>
          <LogoMark size={36} />
          <AppText variant="title" color="onSolid">
            {t('common.appName')}
          </AppText>
        </Row>
        <AppText role="heading" variant="hero" color="onSolid">
          {t('signIn.headline')}
        </AppText>
        {height >= MIN_HEIGHT_WITH_PITCH && <AppText color="onSolid">{t('signIn.pitch')}</AppText>}
      </Column>
      <View aria-hidden style={styles.scene}>
        <View style={StyleSheet.absoluteFill}>
          <WelcomeScene />
        </View>
      </View>
    </LinearGradient>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    borderBottomLeftRadius: 32,
    borderBottomRightRadius: 32,
    overflow: 'hidden',
  },
  texts: { paddingHorizontal: SPACING.xxl },
  brand: { marginBottom: SPACING.md },
  scene: { flexGrow: 1, minHeight: 110 },
});
