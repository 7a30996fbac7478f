import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { Booking, PrivateStop, Shipment } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { GradientCard } from '@/components/GradientCard';
import { Column, Row } from '@/components/Stack';
import { COMPACT_FONT_SCALE_LIMIT, RADII } from '@/constants/layout';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';

/** Only the next code is prominent, so that the delivery code is not given away at pickup. */
export function HandoverCodes({
  shipment: { status, pickup, drop },
  booking,
}: {
  shipment: Shipment;
  booking: Booking;
}): ReactNode {
  const t = useTranslation();
  const delivery = { label: t('shipment.codes.delivery'), code: booking.deliveryCode };

  /** A door with its own contact is one where the sender will not be. */
  function getHint(
    { contactName, contactPhone }: PrivateStop,
    action: 'pickup' | 'delivery',
  ): string {
    return contactName || contactPhone
      ? t(`shipment.codes.${action}ContactHint`, {
          name: contactName || t('shipment.codes.contact'),
        })
      : t(`shipment.codes.${action}Hint`);
  }

  switch (status) {
    case 'booked':
      return (
        <>
          <ProminentCode
            label={t('shipment.codes.pickup')}
            code={booking.pickupCode}
            hint={getHint(pickup, 'pickup')}
          />
          <CompactCode {...delivery} hint={t('shipment.codes.deliveryLater')} />
        </>
      );
    case 'picked_up':
      return <ProminentCode {...delivery} hint={getHint(drop, 'delivery')} />;
    case 'delivered':
      return <CompactCode {...delivery} hint={t('shipment.codes.deliveryDone')} />;
    default:
      return null;
  }
}

interface CodeProps {
  label: string;
  code: string;
  hint: string;
}

function ProminentCode({ label, code, hint }: CodeProps): ReactNode {
  const { card } = useTheme();
  return (
    <GradientCard>
      <AppText variant="label" color="onSolid" align="center">
        {label}
      </AppText>
      <Row
        accessible
        role="img"
        aria-label={formatAccessibilityLabel(label, code)}
        gap="sm"
        justify="center"
      >
        {[...code].map((digit, index) => (
          <Column
            key={index}
            align="center"
            justify="center"
            style={[styles.digit, { backgroundColor: card }]}
          >
            <AppText variant="hero" color="accent" maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}>
              {digit}
            </AppText>
          </Column>
        ))}
      </Row>
      <AppText variant="small" color="onSolid" align="center">
        {hint}
      </AppText>
    </GradientCard>
  );
}

function CompactCode({ label, code, hint }: CodeProps): ReactNode {
  return (
    <Card>
      <Row gap="md">
        <Column grow>
          <AppText variant="label">{label}</AppText>
          <AppText variant="small" color="muted">
            {hint}
          </AppText>
        </Column>
        <AppText
          variant="title"
          color="accent"
          isTabular
          aria-label={formatAccessibilityLabel(label, code)}
          style={styles.compactCode}
        >
          {code}
        </AppText>
      </Row>
    </Card>
  );
}

/** Screen readers then say each digit, and keep leading zeros. */
function formatAccessibilityLabel(label: string, code: string): string {
  return `${label}: ${[...code].join(' ')}`;
}

const styles = StyleSheet.create({
  digit: { width: 54, minHeight: 60, borderRadius: RADII.button },
  compactCode: { letterSpacing: 3 },
});
