import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { Listeners } from '../../common/listeners.js';
import type { Locale } from '../../common/locale.js';
import { computeHmac } from '../../common/secrets.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { PhotosService } from '../photos/photos.service.js';
import { BlocksRepository } from './blocks.repository.js';
import { UsersRepository } from './users.repository.js';
import type { LocaleForm, ProfileForm, PublicProfile, VehicleForm } from './users.schemas.js';
import { isProfileComplete, toPublicUser } from './users.views.js';

const ANONYMOUS_COLUMNS: Partial<Omit<UserRow, 'sequence'>> = {
  email: null,
  displayName: null,
  phone: null,
  photoId: null,
  accountType: 'individual',
  companyId: null,
  vehicle: null,
  isAgent: false,
  ratingSum: 0,
  ratingCount: 0,
};

@Injectable()
export class UsersService {
  /** Emits each user who has just been suspended, reinstated or deleted. */
  readonly statusListeners = new Listeners<UserRow>();

  constructor(
    private readonly repository: UsersRepository,
    private readonly blocks: BlocksRepository,
    private readonly photos: PhotosService,
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  async findOrCreateUser(email: string, locale: Locale): Promise<UserRow> {
    const now = this.clock.now();
    const isSuspended = await this.repository.isEmailSuspended(
      computeHmac(this.config.hmacSecret, email),
    );
    return this.repository.upsertUser({
      email,
      locale,
      createdAt: now,
      suspendedAt: isSuspended ? now : null,
    });
  }

  async getPublicProfile(viewerId: string, userId: string): Promise<PublicProfile> {
    const user = await this.repository.getUser(userId);
    const { isCounterpartBlocked } = await this.blocks.getRelationship(viewerId, userId);
    return { ...toPublicUser(user), isBlocked: isCounterpartBlocked };
  }

  updateProfile(userId: string, form: ProfileForm): Promise<UserRow> {
    return this.database.runInTransaction(async () => {
      const { photoId: previousPhotoId } = await this.lockExistingUser(userId);
      if (previousPhotoId && previousPhotoId !== form.photoId) {
        await this.photos.deletePhotos([previousPhotoId]);
      }
      await this.photos.attachPhotos(form.photoId ? [form.photoId] : [], {
        ownerId: userId,
        purpose: 'avatar',
      });
      const companyId =
        form.accountType === 'professional' && form.companyId ? form.companyId : null;
      return this.repository.updateUser(userId, { ...form, companyId });
    });
  }

  updateSettings(userId: string, form: VehicleForm | LocaleForm): Promise<UserRow> {
    return this.database.runInTransaction(async () => {
      await this.lockExistingUser(userId);
      return this.repository.updateUser(userId, form);
    });
  }

  async setSuspension(userId: string, isSuspended: boolean): Promise<void> {
    const suspendedAt = isSuspended ? this.clock.now() : null;
    const user = await this.repository.updateUser(userId, { suspendedAt });
    await this.statusListeners.emitEvent(user);
  }

  /** Erases the personal fields of `user`. The row stays, because the ledger refers to it. */
  async anonymizeUser(user: UserRow): Promise<void> {
    if (user.email) {
      const emailHmac = computeHmac(this.config.hmacSecret, user.email);
      await this.repository.setIsEmailSuspended(emailHmac, user.suspendedAt !== null);
    }
    const deletedUser = await this.repository.updateUser(user.id, {
      ...ANONYMOUS_COLUMNS,
      deletedAt: this.clock.now(),
    });
    await this.statusListeners.emitEvent(deletedUser);
  }

  /** Locks the user's row, so that the caller's writes cannot outlive a concurrent deletion. */
  async lockExistingUser(userId: string): Promise<UserRow> {
    const user = await this.repository.lockUser(userId);
    if (user.deletedAt) {
      throw new ApiError('unauthenticated', `User ${userId} has been deleted.`);
    }
    return user;
  }

  /** Locks a user who is about to post, offer or start a chat, and checks that they may. */
  async lockActiveUser(userId: string): Promise<UserRow> {
    const user = await this.lockExistingUser(userId);
    if (user.suspendedAt) {
      throw new ApiError('account_suspended', `User ${userId} is suspended.`);
    }
    if (!isProfileComplete(user)) {
      throw new ApiError('profile_incomplete', `User ${userId} has no displayName or phone.`);
    }
    return user;
  }
}
