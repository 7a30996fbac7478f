import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { AccountTypeSchema, ProfileFormSchema } from '@api/schemas.gen';
import { Field } from '@/components/form/Field';
import { OptionCard } from '@/components/form/OptionCard';
import { TextField } from '@/components/form/TextField';
import { Row } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import { AvatarField } from './AvatarField';
import type { ProfileFormState } from './useProfileForm';

export function ProfileFields({ form, uploadPhotoMutation }: ProfileFormState): ReactNode {
  const t = useTranslation();
  const { control } = form;
  const { field: typeField } = useController({ control, name: 'accountType' });

  return (
    <>
      <AvatarField form={form} uploadPhotoMutation={uploadPhotoMutation} />
      <TextField
        control={control}
        name="displayName"
        label={t('account.profile.displayName')}
        hint={t('account.profile.displayNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('phone')}
      />
      <TextField
        control={control}
        name="phone"
        label={t('account.profile.phone')}
        hint={t('account.profile.phoneHint')}
        inputMode="tel"
        autoComplete="tel"
        returnKeyType="done"
      />
      <Field label={t('account.profile.accountType')}>
        <Row wrap gap="sm" role="radiogroup">
          {AccountTypeSchema.enum.map((accountType) => (
            <OptionCard
              key={accountType}
              label={t(`account.profile.accountTypes.${accountType}`)}
              icon={accountType === 'professional' ? 'briefcase' : 'user'}
              isSelected={typeField.value === accountType}
              onPress={() => typeField.onChange(accountType)}
              style={styles.option}
            />
          ))}
        </Row>
      </Field>
      {typeField.value === 'professional' && (
        <TextField
          control={control}
          name="companyId"
          label={t('account.profile.companyId')}
          hint={t('account.profile.companyIdHint')}
          isOptional
          maxLength={ProfileFormSchema.properties.companyId.maxLength}
          autoCapitalize="characters"
          autoCorrect={false}
          returnKeyType="done"
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ option: { flexGrow: 1, minWidth: '45%' } });
