import { ApiError } from '../../common/errors/api-error.js';
import type { UserRow } from '../../database/schema/users.js';

/** For the user whom a request acts on. A deleted caller is `unauthenticated` instead. */
export function assertNotDeleted(user: UserRow): void {
  if (user.deletedAt) {
    throw new ApiError('user_deleted', `User ${user.id} is deleted.`);
  }
}
