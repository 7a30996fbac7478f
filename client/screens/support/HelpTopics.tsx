import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/AppText';
import { GroupHeading } from '@/components/Headings';
import { Icon } from '@/components/Icon';
import { LegalLink } from '@/components/LegalLink';
import { ListCard } from '@/components/ListRow';
import { Column, Row } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import type { IconName } from '@/constants/icons';
import { SIZES, SPACING } from '@/constants/layout';
import type { LegalPage } from '@/constants/legal-pages';
import { useTranslation } from '@/hooks/useTranslation';

interface HelpTopic {
  name: 'payment' | 'cancellation' | 'codes' | 'damage' | 'payout';
  icon: IconName;
  link?: { page: LegalPage; sectionId?: string };
}

/** The answers contain no amounts or durations: the server renders those on the linked pages. */
const HELP_TOPICS: HelpTopic[] = [
  { name: 'payment', icon: 'credit-card' },
  { name: 'cancellation', icon: 'x-circle', link: { page: 'terms', sectionId: 'cancellation' } },
  { name: 'codes', icon: 'key' },
  { name: 'damage', icon: 'shield', link: { page: 'cover' } },
  { name: 'payout', icon: 'truck' },
];

export function HelpTopics(): ReactNode {
  const t = useTranslation();
  return (
    <Column gap="md">
      <GroupHeading title={t('help.title')} />
      <ListCard>
        {HELP_TOPICS.map((topic) => (
          <HelpTopicRow key={topic.name} {...topic} />
        ))}
      </ListCard>
    </Column>
  );
}

function HelpTopicRow({ name, icon, link }: HelpTopic): ReactNode {
  const t = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  return (
    <>
      <Touchable aria-expanded={isExpanded} onPress={() => setIsExpanded(!isExpanded)}>
        <Row gap="md" style={styles.question}>
          <Icon name={icon} color="accent" />
          <AppText grow weight={isExpanded ? 'semibold' : 'regular'}>
            {t(`help.topics.${name}.question`)}
          </AppText>
          <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
        </Row>
      </Touchable>
      {isExpanded && (
        <Column style={!link && styles.answer}>
          <AppText variant="small" color="muted">
            {t(`help.topics.${name}.answer`)}
          </AppText>
          {link && <LegalLink {...link} />}
        </Column>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  question: { minHeight: SIZES.button, paddingVertical: SPACING.sm },
  answer: { paddingBottom: SPACING.lg },
});
