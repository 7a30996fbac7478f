import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { getReviewSubjectOptions } from '@api/@tanstack/react-query.gen';
import type { ReviewSubject } from '@api/types.gen';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { QueryView } from '@/components/QueryView';
import { ResultView } from '@/components/ResultView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Column } from '@/components/Stack';
import type { ScreenProps } from '@/constants/routes';
import { RoleContext } from '@/contexts/role-context';
import { useTranslation } from '@/hooks/useTranslation';
import { ReviewEditor } from './ReviewEditor';
import { StarRating } from './StarRating';

export function ReviewScreen({ route }: ScreenProps<'Review'>): ReactNode {
  const t = useTranslation();
  const query = useQuery(getReviewSubjectOptions({ path: route.params }));
  return (
    <RoleContext value={query.data?.targetRole === 'driver' ? 'sender' : 'driver'}>
      <Screen isForm header={<ScreenHeader title={t('reviews.form.title')} />}>
        <QueryView query={query}>
          {(subject) =>
            subject.givenStars === null && subject.target.displayName !== null ? (
              <ReviewEditor subject={subject} />
            ) : (
              <ReviewOutcome givenStars={subject.givenStars} />
            )
          }
        </QueryView>
      </Screen>
    </RoleContext>
  );
}

/** `givenStars` is null when the other party deleted their account before being reviewed. */
function ReviewOutcome({ givenStars }: Pick<ReviewSubject, 'givenStars'>): ReactNode {
  const t = useTranslation();
  const navigation = useNavigation();
  return (
    <ScreenBody footer={<Button label={t('common.done')} onPress={navigation.goBack} />}>
      {givenStars === null ? (
        <EmptyState
          illustration="reviews"
          title={t('reviews.form.nobodyToReview')}
          message={t('errors.user_deleted')}
        />
      ) : (
        <ResultView
          tone="success"
          illustration="reviews"
          title={t('reviews.form.published')}
          message={t('reviews.form.publishedHint')}
        >
          <Column align="center">
            <StarRating stars={givenStars} size={28} />
          </Column>
        </ResultView>
      )}
    </ScreenBody>
  );
}
