import type { PublicUser } from '@api/types.gen';
import type { Translate } from '@/i18n/translate';

/** Only a deleted account has no `displayName`. */
export function getUserName(
  { displayName }: Pick<PublicUser, 'displayName'>,
  t: Translate,
): string {
  return displayName ?? t('common.user.deleted');
}
