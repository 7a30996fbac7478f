import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Row } from '@/components/Stack';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';
import { AddressesStep } from './AddressesStep';
import { DatesStep } from './DatesStep';
import { ItemStep } from './ItemStep';
import { PriceStep } from './PriceStep';
import { StepProgress } from './StepProgress';
import { STEP_FIELDS, STEPS } from './steps';
import type { Wizard } from './useParcelWizard';

interface ParcelWizardProps {
  wizard: Wizard;
  title: string;
  /** Shown above the step. */
  notice: ReactNode;
  headerButton: ButtonProps;
  /** Replaces "Next" on the last step. */
  submitButton: ButtonProps;
}

/** The frame around the four steps: header, progress, and the buttons that move between them. */
export function ParcelWizard({
  wizard: { form, photos, step, setStep },
  title,
  notice,
  headerButton,
  submitButton,
}: ParcelWizardProps): ReactNode {
  const t = useTranslation();
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const nextStep = STEPS[STEPS.indexOf(step) + 1];
  const heading = t(`posting.headings.${step}`);
  useAnnouncement(heading);

  async function openNextStep(): Promise<void> {
    if (nextStep && (await form.trigger(STEP_FIELDS[step], { shouldFocus: true }))) {
      setStep(nextStep);
    }
  }

  const header = (
    <ScreenHeader
      title={title}
      isClosable
      action={<Button variant="text" isCompact {...headerButton} />}
    />
  );
  const footer = (
    <Row gap="md">
      {previousStep && <PreviousStepButton onPress={() => setStep(previousStep)} />}
      {nextStep ? (
        <Button grow label={t('posting.next')} onPress={openNextStep} />
      ) : (
        <Button grow {...submitButton} />
      )}
    </Row>
  );
  return (
    <Screen isForm header={header} offlineHint={t('posting.offlineHint')}>
      <StepProgress step={step} />
      {/* The key resets the scroll position for each step. */}
      <ScreenBody key={step} gap="lg" footer={footer}>
        {notice}
        <AppText role="heading" variant="title">
          {heading}
        </AppText>
        {step === 'item' && <ItemStep form={form} photos={photos} />}
        {step === 'addresses' && <AddressesStep form={form} />}
        {step === 'dates' && <DatesStep form={form} />}
        {step === 'price' && <PriceStep form={form} />}
      </ScreenBody>
    </Screen>
  );
}

/** While this shows, Android's back button does the same instead of leaving the screen. */
function PreviousStepButton({ onPress }: { onPress: () => void }): ReactNode {
  const t = useTranslation();
  const { addBackListener } = useDeviceServices();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(onPress);
  useEffect(
    () => (isFocused ? addBackListener(() => handleBack()) : undefined),
    [addBackListener, isFocused],
  );
  return <Button grow variant="outline" label={t('common.back')} onPress={onPress} />;
}
