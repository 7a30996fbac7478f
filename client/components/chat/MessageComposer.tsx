import { Image } from 'expo-image';
import { type ReactNode, useState } from 'react';
import { StyleSheet, TextInput } from 'react-native';

import { RADII, SIZES, SPACING } from '@/constants/layout';
import { FONT_FAMILIES, TEXT_VARIANTS } from '@/constants/typography';
import { useFormatters } from '@/hooks/useFormatters';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { FieldMessage } from '../form/Field';
import { IconButton } from '../IconButton';
import { PhotoSourceSheet } from '../photo/PhotoSourceSheet';
import { usePhotoSources } from '../photo/usePhotoSources';
import { Column, Row } from '../Stack';
import { useMessageDraft } from './useMessageDraft';

export interface ComposedMessage {
  body: string;
  photoUri?: string;
}

interface MessageComposerProps {
  /** Identifies the draft. */
  threadId: string;
  maxLength: number;
  /** When it rejects, the text and the photo stay. The caller says why. */
  onSend: (message: ComposedMessage) => Promise<unknown>;
}

/** Holds what is being typed, so that typing renders nothing but this component. */
export function MessageComposer({ threadId, maxLength, onSend }: MessageComposerProps): ReactNode {
  const t = useTranslation();
  const { formatNumber } = useFormatters();
  const theme = useTheme();
  const [text, setText] = useMessageDraft(threadId);
  const [photoUri, setPhotoUri] = useState<string>();
  const photoSources = usePhotoSources(`thread/${threadId}`, setPhotoUri);
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const [isSending, setIsSending] = useState(false);
  const body = text.trim();
  const isEmpty = body === '' && !photoUri;
  const isTooLong = body.length > maxLength;

  /** Leaves what the user has typed since pressing Send. */
  function clearSentContent(): void {
    setText((currentText) => currentText.replace(text, ''));
    setPhotoUri(undefined);
  }

  async function sendMessage(): Promise<void> {
    setIsSending(true);
    await onSend({ body, photoUri }).then(clearSentContent, () => undefined);
    setIsSending(false);
  }

  return (
    <Column gap="sm">
      {photoUri && (
        <Row gap="sm">
          <Image accessible source={{ uri: photoUri }} alt={t('chat.photo')} style={styles.photo} />
          <IconButton
            icon="x"
            variant="subtle"
            label={t('common.photos.remove')}
            onPress={() => setPhotoUri(undefined)}
          />
        </Row>
      )}
      {isTooLong && (
        <FieldMessage error={t('fieldErrors.too_long', { limit: formatNumber(maxLength) })} />
      )}
      <Row gap="sm" align="flex-end" style={styles.controls}>
        <IconButton
          icon="image"
          label={t('common.photos.add')}
          onPress={() => setIsPickingPhoto(true)}
        />
        <TextInput
          multiline
          aria-label={t('chat.composer.label')}
          placeholder={t('chat.composer.placeholder')}
          placeholderTextColor={theme.muted}
          cursorColor={theme.accent.text}
          value={text}
          onChangeText={setText}
          style={[
            styles.input,
            {
              color: theme.text,
              borderColor: isTooLong ? theme.tones.error.text : theme.inputBorder,
            },
          ]}
        />
        <IconButton
          icon="arrow-up"
          variant="solid"
          label={t('chat.composer.send')}
          disabled={isEmpty || isTooLong || isSending}
          onPress={sendMessage}
        />
      </Row>
      {isPickingPhoto && (
        <PhotoSourceSheet
          maxCount={1}
          sources={photoSources}
          onClose={() => setIsPickingPhoto(false)}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // Lines the photo icon up with the screen's margin.
  controls: { marginLeft: -10 },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    maxHeight: 132,
    borderWidth: 1,
    borderRadius: SIZES.touchTarget / 2,
    paddingHorizontal: SPACING.lg,
    paddingTop: 11,
    paddingBottom: 11,
    fontSize: TEXT_VARIANTS.body.fontSize,
    fontFamily: FONT_FAMILIES.regular,
  },
  photo: { width: 88, height: 66, borderRadius: RADII.button },
});
