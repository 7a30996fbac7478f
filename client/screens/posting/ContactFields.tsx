import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { DraftStop } from '@api/types.gen';
import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import type { StopProps } from './parcel-form';

/** Most senders are at the door themselves, so these fields start collapsed unless filled in. */
export function ContactFields({ form, stopName }: StopProps): ReactNode {
  const t = useTranslation();
  const [isExpanded, setIsExpanded] = useState(() => hasContact(form.getValues(stopName)));
  if (!isExpanded) {
    return (
      <ListRow
        icon="user-plus"
        label={t('posting.addresses.addContact')}
        hasChevron={false}
        onPress={() => setIsExpanded(true)}
      />
    );
  }
  return (
    <Column gap="md" style={styles.fields}>
      <TextField
        control={form.control}
        name={`${stopName}.contactName`}
        label={t('posting.addresses.contactName')}
        hint={t('posting.addresses.contactHint')}
        isOptional
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(`${stopName}.contactPhone`)}
      />
      <TextField
        control={form.control}
        name={`${stopName}.contactPhone`}
        label={t('posting.addresses.contactPhone')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        // Only the API validates the number. When it refuses one, focus scrolls the error into view.
        autoFocus={form.getFieldState(`${stopName}.contactPhone`).invalid}
      />
      <TextField
        control={form.control}
        name={`${stopName}.instructions`}
        label={t('posting.addresses.instructions')}
        placeholder={t('posting.addresses.instructionsPlaceholder')}
        isOptional
        multiline
      />
    </Column>
  );
}

function hasContact({ contactName, contactPhone, instructions }: DraftStop): boolean {
  return [contactName, contactPhone, instructions].some(Boolean);
}

const styles = StyleSheet.create({ fields: { paddingVertical: SPACING.md } });
