import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { SearchResults } from '@api/types.gen';
import { AppText } from '@/components/AppText';
import { Card } from '@/components/Card';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { Column } from '@/components/Stack';
import { Touchable } from '@/components/Touchable';
import { FLOATING_SHADOW } from '@/constants/colors';
import { SIZES, SPACING } from '@/constants/layout';
import { useSearch } from '@/contexts/SearchContext';
import { useTranslation } from '@/hooks/useTranslation';
import { describeArea, describeResultCount } from '../search-texts';
import { useSearchAlert } from '../useSearchAlert';

interface SearchBarProps {
  results: SearchResults | undefined;
  isOverMap?: boolean;
  onPress: () => void;
}

export function SearchBar({ results, isOverMap, onPress }: SearchBarProps): ReactNode {
  const t = useTranslation();
  const { isSaved, isSaving, saveAlert, openAlerts } = useSearchAlert();
  const { title, scope } = describeArea(useSearch().search.area, results, t);
  const summary = results ? `${scope} · ${describeResultCount(results, t)}` : scope;
  return (
    <Card style={[styles.bar, isOverMap && styles.floating]}>
      <Touchable
        aria-label={`${t('search.change')}: ${title}, ${summary}`}
        onPress={onPress}
        style={styles.summary}
      >
        <Icon name="search" color="accent" />
        <Column grow>
          <AppText variant="subheading">{title}</AppText>
          <AppText variant="caption" color="muted">
            {summary}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="bell"
        variant={isSaved ? 'solid' : 'tinted'}
        label={t(isSaved ? 'search.openAlerts' : 'search.saveAlert')}
        disabled={isSaving}
        onPress={isSaved ? openAlerts : saveAlert}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 0, padding: 0, paddingRight: SPACING.sm },
  floating: { boxShadow: FLOATING_SHADOW },
  summary: {
    flex: 1,
    minHeight: SIZES.header,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
});
