import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { isValidIBAN } from 'ibantools';
import type { ReactNode } from 'react';
import { useForm, useFormState } from 'react-hook-form';
import { z } from 'zod';

import { getWalletOptions } from '@api/@tanstack/react-query.gen';
import { setPayoutAccount } from '@api/sdk.gen';
import type { PayoutAccountForm as AccountBody, Wallet } from '@api/types.gen';
import { getErrorBody } from '@/api/errors';
import { createBankAccountToken, findTokenFailure } from '@/api/payment-tokens';
import { AppText } from '@/components/AppText';
import { Button } from '@/components/Button';
import { FreshCodePrompt } from '@/components/email-code/FreshCodePrompt';
import { TextField } from '@/components/form/TextField';
import { Icon } from '@/components/Icon';
import { Notice } from '@/components/Notice';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFieldSchemas } from '@/hooks/useFieldSchemas';
import { useFormErrorHandler } from '@/hooks/useFormErrorHandler';
import { useTranslation } from '@/hooks/useTranslation';
import { useUnsavedChangesGuard } from '@/hooks/useUnsavedChangesGuard';
import { formatIban, normalizeIban } from './iban';

/** A SEPA transfer carries at most 70 characters of the beneficiary's name. */
const HOLDER_NAME_LIMITS = { minLength: 2, maxLength: 70 };

export function PayoutAccountScreen(): ReactNode {
  const t = useTranslation();
  const walletQuery = useQuery(getWalletOptions());
  return (
    <Screen isForm header={<ScreenHeader title={t('wallet.account.title')} />}>
      <QueryView query={walletQuery}>{(wallet) => <PayoutAccountForm wallet={wallet} />}</QueryView>
    </Screen>
  );
}

function PayoutAccountForm({ wallet }: { wallet: Wallet }): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { createTextField } = useFieldSchemas();

  const ibanField = z
    .string()
    .overwrite(normalizeIban)
    .min(1, t('fieldErrors.required'))
    .refine((iban) => isValidIBAN(iban), t('wallet.account.ibanInvalid'));
  const form = useForm({
    resolver: zodResolver(
      z.object({ holderName: createTextField(HOLDER_NAME_LIMITS), iban: ibanField }),
    ),
    defaultValues: { holderName: '', iban: '' },
  });
  const markSaved = useUnsavedChangesGuard(useFormState({ control: form.control }).isDirty);

  const handleError = useFormErrorHandler(form);
  function showRefusal(): void {
    form.setError('iban', { message: t('errors.payout_account_refused') }, { shouldFocus: true });
  }

  const updateAccountMutation = useApiMutation({
    changes: ['wallet', 'account'],
    mutationFn: (body: AccountBody) => setPayoutAccount({ body }),
    onSuccess: () => {
      markSaved();
      showToast({ tone: 'success', title: t('wallet.account.saved') });
    },
    navigateOnSuccess: () => navigation.goBack(),
    onError: (error) =>
      getErrorBody(error)?.code === 'payout_account_refused' ? showRefusal() : handleError(error),
  });
  const tokenMutation = useApiMutation({
    changes: [],
    retry: false,
    mutationFn: (bankAccount: { iban: string; holderName: string }) =>
      createBankAccountToken(wallet.paymentTokenUrl, bankAccount),
    onSuccess: ({ token, last4 }) => updateAccountMutation.mutate({ accountToken: token, last4 }),
    onError: (error) => {
      const failure = findTokenFailure(error);
      if (failure === 'rejected') {
        showRefusal();
      } else if (failure === 'unavailable') {
        showToast({ tone: 'error', title: t('errors.gateway_unavailable') });
      } else {
        handleError(error);
      }
    },
  });
  const isSaving = tokenMutation.isPending || updateAccountMutation.isPending;
  const submitForm = form.handleSubmit((bankAccount) => {
    // The return key stays active while saving.
    if (!isSaving) {
      tokenMutation.mutate(bankAccount);
    }
  });

  return (
    <ScreenBody
      gap="lg"
      footer={
        <Button
          icon="lock"
          label={t('wallet.account.save')}
          isBusy={isSaving}
          onPress={submitForm}
        />
      }
    >
      <AppText role="heading" variant="title">
        {t('wallet.account.heading')}
      </AppText>
      {wallet.payoutAccount && (
        <Notice
          tone="warning"
          icon="clock"
          title={t('wallet.account.replaces', { last4: wallet.payoutAccount.last4 })}
          message={t('wallet.account.replacementHint')}
        />
      )}
      <TextField
        control={form.control}
        name="holderName"
        label={t('wallet.account.holderName')}
        hint={t('wallet.account.holderNameHint')}
        autoComplete="name"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('iban')}
      />
      <TextField
        control={form.control}
        name="iban"
        label={t('wallet.account.iban')}
        hint={t('wallet.account.ibanHint')}
        placeholder={t('wallet.account.ibanPlaceholder')}
        formatText={formatIban}
        autoComplete="off"
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => submitForm()}
      />
      <Row gap="md" align="flex-start">
        <Icon name="shield" color="accent" />
        <AppText grow variant="small" color="muted">
          {t('wallet.account.privacy')}
        </AppText>
      </Row>
      <FreshCodePrompt mutation={updateAccountMutation} />
    </ScreenBody>
  );
}
