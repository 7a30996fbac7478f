import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Ticket } from '@api/types.gen';
import { Divider } from '@/components/Divider';
import { Icon } from '@/components/Icon';
import { Touchable } from '@/components/Touchable';
import { SPACING } from '@/constants/layout';
import { useOpenParcel } from '@/hooks/useOpenParcel';
import { TicketLine } from './TicketLine';

/** The ticket's subject, pinned above its thread. It opens the parcel when there is one. */
export function TicketBanner({ ticket }: { ticket: Ticket }): ReactNode {
  const openParcel = useOpenParcel();
  const { parcel, userRole } = ticket;
  return (
    <>
      {parcel && userRole ? (
        <Touchable onPress={() => openParcel(parcel.id, userRole)} style={styles.banner}>
          <TicketLine ticket={ticket}>
            <Icon name="chevron-right" size={18} color="muted" />
          </TicketLine>
        </Touchable>
      ) : (
        <View style={styles.banner}>
          <TicketLine ticket={ticket} />
        </View>
      )}
      <Divider />
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
});
