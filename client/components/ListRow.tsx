import { Children, Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { IconName } from '@/constants/icons';
import { SIZES, SPACING } from '@/constants/layout';
import { AppText } from './AppText';
import { Card } from './Card';
import { Divider } from './Divider';
import { Icon } from './Icon';
import { Row } from './Stack';
import { Touchable } from './Touchable';

interface ListRowProps {
  icon: IconName;
  label: string;
  /** A text or a `Badge`, shown before the chevron. */
  detail?: ReactNode;
  isDestructive?: boolean;
  hasChevron?: boolean;
  onPress: () => void;
}

export function ListRow({
  icon,
  label,
  detail,
  isDestructive,
  hasChevron = true,
  onPress,
}: ListRowProps): ReactNode {
  return (
    <Touchable onPress={() => onPress()} style={styles.row}>
      <Icon name={icon} color={isDestructive ? 'error' : 'accent'} />
      <Row grow wrap justify="space-between" style={styles.texts}>
        <AppText color={isDestructive ? 'error' : 'text'}>{label}</AppText>
        {typeof detail === 'string' ? (
          <AppText variant="small" color="muted">
            {detail}
          </AppText>
        ) : (
          detail
        )}
      </Row>
      {hasChevron && <Icon name="chevron-right" size={18} color="muted" />}
    </Touchable>
  );
}

/** A card of rows with a line between each. */
export function ListCard({ children }: PropsWithChildren): ReactNode {
  return (
    <Card style={styles.card}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={index}>
          {index > 0 && <Divider />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.button,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
  },
  texts: { columnGap: SPACING.md },
  card: { gap: 0, padding: 0, paddingHorizontal: SPACING.lg },
});
