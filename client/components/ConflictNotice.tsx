import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { RADII, SPACING } from '@/constants/layout';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/hooks/useTheme';
import { useTranslation } from '@/hooks/useTranslation';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { Column, Row } from './Stack';

export interface FieldChange {
  label: string;
  before: string;
  after: string;
}

interface ConflictNoticeProps {
  /** Says who changed what. */
  title: string;
  /** Rows whose `before` equals their `after` are left out. */
  changes: FieldChange[];
}

/** Shows what changed while a form was open. */
export function ConflictNotice({ title, changes }: ConflictNoticeProps): ReactNode {
  const t = useTranslation();
  const { tones } = useTheme();
  useAnnouncement(title);

  return (
    <Row gap="md" style={[styles.notice, { backgroundColor: tones.warning.tint }]}>
      <Icon name="alert-triangle" size={18} color="warning" />
      <Column grow gap="xs">
        <AppText variant="label" color="warning">
          {title}
        </AppText>
        {changes
          .filter(({ before, after }) => before !== after)
          .map(({ label, before, after }) => (
            <AppText
              key={label}
              variant="small"
              color="warning"
              aria-label={t('common.fieldChange', { label, before, after })}
            >
              {t('common.fieldLabel', { label })}{' '}
              <AppText variant="small" color="warning" style={styles.before}>
                {before}
              </AppText>
              {before ? ' → ' : ''}
              <AppText variant="label" color="warning">
                {after || '–'}
              </AppText>
            </AppText>
          ))}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  notice: { alignItems: 'flex-start', borderRadius: RADII.button, padding: SPACING.md },
  before: { textDecorationLine: 'line-through' },
});
