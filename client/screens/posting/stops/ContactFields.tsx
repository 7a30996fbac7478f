import { type ReactNode, useState } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/form/TextField';
import { ListRow } from '@/components/ListRow';
import { Column } from '@/components/Stack';
import { SPACING } from '@/constants/layout';
import { useTranslation } from '@/hooks/useTranslation';
import type { StopProps, StopValues, TypedStop } from './stop-form';

/** Most senders are at the door themselves, so these fields start collapsed unless filled in. */
export function ContactFields({ path }: StopProps): ReactNode {
  const t = useTranslation();
  const form = useFormContext<StopValues>();
  const isFilledIn = hasContact(useWatch({ control: form.control, name: path }));
  const [isExpanded, setIsExpanded] = useState(isFilledIn);
  if (isFilledIn && !isExpanded) {
    setIsExpanded(true);
  }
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
        name={`${path}.contactName`}
        label={t('posting.addresses.contactName')}
        hint={t('posting.addresses.contactHint')}
        isOptional
        autoCapitalize="words"
        autoComplete="name"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus(`${path}.contactPhone`)}
      />
      <TextField
        control={form.control}
        name={`${path}.contactPhone`}
        label={t('posting.addresses.contactPhone')}
        isOptional
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
        // Only the API validates the number. When it refuses one, focus scrolls the error into view.
        autoFocus={form.getFieldState(`${path}.contactPhone`).invalid}
      />
      <TextField
        control={form.control}
        name={`${path}.instructions`}
        label={t('posting.addresses.instructions')}
        placeholder={t('posting.addresses.instructionsPlaceholder')}
        isOptional
        multiline
      />
    </Column>
  );
}

function hasContact({ contactName, contactPhone, instructions }: TypedStop): boolean {
  return [contactName, contactPhone, instructions].some(Boolean);
}

const styles = StyleSheet.create({ fields: { paddingVertical: SPACING.md } });
