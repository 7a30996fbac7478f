import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { confirmDelivery, copyParcelToDraft } from '@api/sdk.gen';
import type { ParcelAction, Shipment } from '@api/types.gen';
import { Button, type ButtonProps } from '@/components/Button';
import { Row } from '@/components/Stack';
import { useConfirmation } from '@/contexts/ConfirmationContext';
import { useToast } from '@/contexts/ToastContext';
import { useApiMutation } from '@/hooks/useApiMutation';
import { useFormatters } from '@/hooks/useFormatters';
import { useTranslation } from '@/hooks/useTranslation';
import { canRepublish, RepublishButton } from './RepublishButton';

const FOOTER_ACTIONS: ParcelAction[] = ['report_problem', 'review', 'post_again'];

export function hasProgressActions({ allowedActions }: Shipment): boolean {
  return allowedActions.some((action) => FOOTER_ACTIONS.includes(action));
}

interface ProgressActionsProps {
  shipment: Shipment;
  driverName: string;
}

export function ProgressActions({ shipment, driverName }: ProgressActionsProps): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  const { id: parcelId, allowedActions } = shipment;
  if (allowedActions.includes('post_again')) {
    return canRepublish(shipment) ? (
      <>
        <RepublishButton parcelId={parcelId} />
        <PostAgainButton parcelId={parcelId} variant="text" label={t('shipment.republish.edit')} />
      </>
    ) : (
      <PostAgainButton parcelId={parcelId} icon="repeat" label={t('shipment.postAgain')} />
    );
  }
  if (allowedActions.includes('review')) {
    return (
      <Button
        icon="star"
        label={t('shipment.review')}
        onPress={() => navigation.navigate('Review', { parcelId })}
      />
    );
  }
  return (
    <Row wrap gap="sm">
      <Button
        grow
        variant="outline"
        label={t('shipment.reportProblem')}
        onPress={() => navigation.navigate('ReportProblem', { parcelId })}
      />
      <ConfirmDeliveryButton shipment={shipment} driverName={driverName} />
    </Row>
  );
}

function ConfirmDeliveryButton({ shipment, driverName }: ProgressActionsProps): ReactNode {
  const t = useTranslation();
  const { formatEuros } = useFormatters();
  const askConfirmation = useConfirmation();
  const showToast = useToast();
  const confirmMutation = useApiMutation({
    changes: [{ resource: 'parcel', id: shipment.id }, 'account'],
    mutationFn: () => confirmDelivery({ path: { parcelId: shipment.id } }),
    onSuccess: () => showToast({ tone: 'success', title: t('shipment.confirm.done') }),
  });

  async function confirmReceipt(): Promise<void> {
    const isConfirmed = await askConfirmation({
      title: t('shipment.confirm.title'),
      message: t('shipment.confirm.message', {
        name: driverName,
        price: formatEuros(shipment.agreedPriceCents ?? 0),
      }),
      confirmLabel: t('shipment.confirm.submit'),
      cancelLabel: t('shipment.confirm.cancel'),
    });
    if (isConfirmed) {
      confirmMutation.mutate();
    }
  }

  return (
    <Button
      grow
      label={t('shipment.confirm.action')}
      disabled={!shipment.allowedActions.includes('confirm')}
      isBusy={confirmMutation.isPending}
      onPress={confirmReceipt}
    />
  );
}

interface PostAgainButtonProps extends Pick<ButtonProps, 'label' | 'icon' | 'variant'> {
  parcelId: string;
}

function PostAgainButton({ parcelId, ...buttonProps }: PostAgainButtonProps): ReactNode {
  const navigation = useNavigation();
  const copyMutation = useApiMutation({
    changes: ['draft'],
    mutationFn: () => copyParcelToDraft({ path: { parcelId } }),
    navigateOnSuccess: ({ data: draft }) =>
      navigation.navigate('PostParcel', { source: 'draft', id: draft.id }),
  });
  return <Button {...buttonProps} isBusy={copyMutation.isPending} onPress={copyMutation.mutate} />;
}
