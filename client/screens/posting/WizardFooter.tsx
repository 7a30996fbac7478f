import { useIsFocused } from '@react-navigation/native';
import { type ReactNode, useEffect, useEffectEvent, useState } from 'react';

import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useTranslation } from '@/hooks/useTranslation';
import { useDeviceServices } from '@/platform/device-services';
import { STEPS } from './steps';
import type { Wizard } from './useParcelWizard';
import { useStepValidation } from './useStepValidation';

/** Longer than a double tap, whose second tap would otherwise submit a step that was never seen. */
const INERT_DURATION_MS = 400;

interface WizardFooterProps {
  wizard: Wizard;
  /** Replaces "Next" on the last step. */
  submitButton: ButtonProps;
  onHoursError: () => void;
}

/** The buttons that move between steps. It mounts again with each step. */
export function WizardFooter({ wizard, submitButton, onHoursError }: WizardFooterProps): ReactNode {
  const t = useTranslation();
  const { form, step, setStep } = wizard;
  const { validateStep, isValidating } = useStepValidation(form, onHoursError);
  const [isInert, setIsInert] = useState(true);
  const previousStep = STEPS[STEPS.indexOf(step) - 1];
  const nextStep = STEPS[STEPS.indexOf(step) + 1];

  useEffect(() => {
    const timer = setTimeout(() => setIsInert(false), INERT_DURATION_MS);
    return () => clearTimeout(timer);
  }, []);

  async function openNextStep(): Promise<void> {
    if (nextStep && (await validateStep(step))) {
      setStep(nextStep);
    }
  }

  const nextButton = { label: t('posting.next'), isBusy: isValidating, onPress: openNextStep };
  return (
    <Row gap="md">
      {previousStep && (
        <PreviousStepButton isInert={isValidating} onPress={() => setStep(previousStep)} />
      )}
      <Button grow isInert={isInert} {...(nextStep ? nextButton : submitButton)} />
    </Row>
  );
}

/** While this shows, Android's back button does the same instead of leaving the screen. */
function PreviousStepButton(props: Pick<ButtonProps, 'isInert' | 'onPress'>): ReactNode {
  const t = useTranslation();
  const { addBackListener } = useDeviceServices();
  const isFocused = useIsFocused();
  const handleBack = useEffectEvent(() => props.isInert || props.onPress());
  useEffect(
    () => (isFocused ? addBackListener(() => handleBack()) : undefined),
    [addBackListener, isFocused],
  );
  return <Button grow variant="outline" label={t('common.back')} {...props} />;
}
