import { openURL } from 'expo-linking';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import { useToast } from '@/contexts/ToastContext';
import { useTranslation } from '@/hooks/useTranslation';
import { splitLinks } from './text-links';

/** The content of an `AppText`, whose web addresses and phone numbers can be tapped. */
export function LinkedText({ text }: { text: string }): ReactNode {
  const t = useTranslation();
  const showToast = useToast();

  function openLink(url: string): void {
    openURL(url).catch(() => showToast({ tone: 'error', title: t('chat.linkFailed') }));
  }

  return splitLinks(text).map(({ text: part, url }, index) =>
    url ? (
      <Text key={index} role="link" onPress={() => openLink(url)} style={styles.link}>
        {part}
      </Text>
    ) : (
      part
    ),
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline' } });
