import { type ReactNode, useRef } from 'react';
import { FormProvider } from 'react-hook-form';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { AppText } from '@/components/AppText';
import { Button, type ButtonProps } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTranslation } from '@/hooks/useTranslation';
import { AddressesStep } from './AddressesStep';
import { type ContentConflict, ContentConflictNotice } from './ContentConflictNotice';
import { DatesStep } from './DatesStep';
import { ItemStep } from './ItemStep';
import { PriceStep } from './PriceStep';
import { StepProgress } from './StepProgress';
import type { Wizard } from './useParcelWizard';
import { WizardFooter } from './WizardFooter';

interface ParcelWizardProps {
  wizard: Wizard;
  title: string;
  offlineHint: string;
  conflict: ContentConflict | undefined;
  /** Shown above the step. */
  notice: ReactNode;
  headerButton: ButtonProps;
  submitButton: ButtonProps;
}

/** The frame around the four steps: header, progress, notices and footer. */
export function ParcelWizard({
  wizard,
  title,
  offlineHint,
  conflict,
  notice,
  headerButton,
  submitButton,
}: ParcelWizardProps): ReactNode {
  const t = useTranslation();
  const { form, photos, step } = wizard;
  const heading = t(`posting.headings.${step}`);
  useAnnouncement(heading);
  const scrollViewRef = useRef<KeyboardAwareScrollViewRef>(null);

  /** The hours are near the end of their step, and have no input whose focus would scroll to them. */
  function scrollToHours(): void {
    scrollViewRef.current?.scrollToEnd();
  }

  const header = (
    <ScreenHeader
      title={title}
      isClosable
      action={<Button variant="text" isCompact {...headerButton} />}
    />
  );
  return (
    <Screen isForm header={header} offlineHint={offlineHint}>
      <StepProgress step={step} />
      {/* The key scrolls to the top for each step, and when a conflict appears. */}
      <ScreenBody
        key={`${step}-${conflict?.kind}`}
        gap="lg"
        scrollViewRef={scrollViewRef}
        footer={
          <WizardFooter wizard={wizard} submitButton={submitButton} onHoursError={scrollToHours} />
        }
      >
        {conflict && <ContentConflictNotice {...conflict} />}
        {notice}
        <AppText role="heading" variant="title">
          {heading}
        </AppText>
        <FormProvider {...form}>
          {step === 'item' && <ItemStep form={form} photos={photos} />}
          {step === 'addresses' && <AddressesStep form={form} />}
          {step === 'dates' && <DatesStep form={form} />}
          {step === 'price' && <PriceStep form={form} />}
        </FormProvider>
      </ScreenBody>
    </Screen>
  );
}
