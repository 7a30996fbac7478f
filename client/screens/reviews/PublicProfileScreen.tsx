import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import {
  getPublicProfileOptions,
  listReviewsInfiniteOptions,
} from '@api/@tanstack/react-query.gen';
import { EmptyState } from '@/components/EmptyState';
import { PagedList } from '@/components/PagedList';
import { QueryView } from '@/components/QueryView';
import { Screen } from '@/components/Screen';
import { ScreenBody } from '@/components/ScreenBody';
import { ScreenHeader } from '@/components/ScreenHeader';
import { UserMenu } from '@/components/user/UserMenu';
import type { ScreenProps } from '@/constants/routes';
import { useAccount } from '@/hooks/useAccount';
import { usePagedQuery } from '@/hooks/usePagedQuery';
import { useTranslation } from '@/hooks/useTranslation';
import { ProfileOverview } from './ProfileOverview';
import { ReviewCard } from './ReviewCard';

/** Also serves as the user's own "Ratings", which shows them what others see. */
export function PublicProfileScreen({ route }: ScreenProps<'PublicProfile'>): ReactNode {
  const t = useTranslation();
  const path = route.params;
  const isOwnProfile = useAccount().id === path.userId;
  const profileQuery = useQuery(getPublicProfileOptions({ path }));
  const { query: reviewsQuery, items: reviews } = usePagedQuery(
    listReviewsInfiniteOptions({ path }),
  );
  const refetch = (): Promise<unknown> =>
    Promise.all([profileQuery.refetch(), reviewsQuery.refetch()]);

  return (
    <Screen
      offlineHint={t('common.offline.cached')}
      header={
        <ScreenHeader
          title={t(isOwnProfile ? 'account.menu.ratings' : 'account.menu.profile')}
          action={
            !isOwnProfile && profileQuery.data?.displayName ? (
              <UserMenu user={profileQuery.data} isBlocked={profileQuery.data.isBlocked} />
            ) : null
          }
        />
      }
    >
      <QueryView query={profileQuery}>
        {(profile) =>
          profile.displayName === null ? (
            <ScreenBody>
              <EmptyState
                illustration="search"
                title={t('common.user.deleted')}
                message={t('errors.user_deleted')}
              />
            </ScreenBody>
          ) : (
            <PagedList
              query={{ ...reviewsQuery, refetch }}
              items={reviews}
              getItemKey={(review) => review.id}
              renderItem={(review) => <ReviewCard review={review} />}
              header={<ProfileOverview profile={profile} />}
              emptyState={
                <EmptyState
                  illustration="reviews"
                  title={t(isOwnProfile ? 'reviews.profile.ownEmpty' : 'reviews.profile.empty')}
                  message={t('reviews.profile.emptyHint')}
                />
              }
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
