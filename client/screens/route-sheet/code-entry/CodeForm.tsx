import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { type ReactNode, useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { HandoverFormSchema } from '@api/schemas.gen';
import type { HandoverAction, RouteSheet } from '@api/types.gen';
import { Button } from '@/components/Button';
import { CodeInput } from '@/components/form/CodeInput';
import { Field, FieldMessage } from '@/components/form/Field';
import { Headline } from '@/components/Headings';
import { Notice } from '@/components/Notice';
import { ScreenBody } from '@/components/ScreenBody';
import { useToast } from '@/contexts/ToastContext';
import { type HandoverEntry, STOP_NAMES_BY_ACTION } from '@/domain/handover-progress';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { useDeviceServices } from '@/platform/device-services';
import { describeRefusal } from '../describe-refusal';
import { HandoverPhoto } from './HandoverPhoto';
import { useSaveEntry } from './useSaveEntry';

const CODE_LENGTH = HandoverFormSchema.properties.code.maxLength;

interface CodeFormProps {
  sheet: RouteSheet;
  action: HandoverAction;
  /** The entry that is being checked, or a refused one whose photo is kept. */
  entry?: HandoverEntry;
  onSubmit: () => void;
}

export function CodeForm({ sheet, action, entry, onSubmit }: CodeFormProps): ReactNode {
  const t = useTranslation();
  const showToast = useToast();
  const { fileStorage } = useDeviceServices();
  const saveEntry = useSaveEntry(sheet, action);
  const [code, setCode] = useState('');
  /** Overrides the entry's photo. Its `uri` is undefined during a retake. */
  const [newPhoto, setNewPhoto] = useState<{ uri?: string }>();
  const [isSaving, setIsSaving] = useState(false);
  const refusal = entry?.refusal;
  const isChecking = entry !== undefined && !refusal;
  const isCodeComplete = code.length === CODE_LENGTH;
  const photoUri = newPhoto
    ? newPhoto.uri
    : entry && fileStorage.getFileUri(entry.payload.photoFileName);
  const contactName = sheet.access?.[STOP_NAMES_BY_ACTION[action]].contactName;

  useUnsavedChangesGuard(newPhoto?.uri !== undefined);
  useEffect(() => {
    if (refusal) {
      void notificationAsync(NotificationFeedbackType.Error);
    }
  }, [refusal]);

  function changeCode(nextCode: string): void {
    setCode(nextCode);
    if (nextCode.length === CODE_LENGTH) {
      // The number pad has no return key, and it covers the camera.
      Keyboard.dismiss();
    }
  }

  async function submitEntry(uri: string): Promise<void> {
    onSubmit();
    setIsSaving(true);
    try {
      await saveEntry(code, uri);
      setCode('');
      setNewPhoto(undefined);
    } catch {
      showToast({ tone: 'error', title: t('handover.saveFailed') });
    }
    setIsSaving(false);
  }

  return (
    <ScreenBody
      gap="lg"
      footer={
        <>
          {isCodeComplete && !photoUri && (
            <FieldMessage align="center" hint={t('handover.photo.required')} />
          )}
          <Button
            label={t(`handover.${action}.submit`)}
            disabled={!isCodeComplete || !photoUri}
            isBusy={isSaving || isChecking}
            onPress={() => photoUri && submitEntry(photoUri)}
          />
        </>
      }
    >
      <Headline
        title={t(`handover.${action}.prompt`)}
        message={t(`handover.${action}.hint`, {
          name: contactName || (sheet.sender.displayName ?? t('handover.sheet.contact')),
          code: sheet.access?.pickupCode ?? '',
        })}
      />
      <CodeInput
        label={t(`handover.${action}.code`)}
        length={CODE_LENGTH}
        value={isChecking ? entry.payload.code : code}
        onChange={changeCode}
        hasError={refusal?.code === 'wrong_handover_code' && code === ''}
      />
      {refusal && <Notice tone="error" icon="alert-circle" message={describeRefusal(refusal, t)} />}
      <Field label={t(`handover.${action}.photo`)} hint={t('handover.photo.hint')}>
        <HandoverPhoto
          fieldId={`${action}/${sheet.id}`}
          uri={photoUri}
          onChange={(uri) => setNewPhoto({ uri })}
        />
      </Field>
    </ScreenBody>
  );
}
