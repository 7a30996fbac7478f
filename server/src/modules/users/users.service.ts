import { isDeepStrictEqual } from 'node:util';

import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError } from '../../common/errors/api-error.js';
import { parseRequestValue } from '../../common/errors/validation-error.js';
import { Listeners } from '../../common/listeners.js';
import type { Locale } from '../../common/locale.js';
import { assertExpected } from '../../common/preconditions.js';
import { computeHmac } from '../../common/secrets.js';
import { ServerConfig } from '../../config/server-config.js';
import { Database } from '../../database/database.js';
import type { UserRow } from '../../database/schema/users.js';
import { PhotosService } from '../photos/photos.service.js';
import { BlocksRepository } from './blocks.repository.js';
import { TERMS_VERSION } from './terms-version.js';
import { type UserColumns, UsersRepository } from './users.repository.js';
import {
  type LocaleForm,
  professionalFieldsSchema,
  type ProfileForm,
  type PublicProfile,
  type VehicleForm,
} from './users.schemas.js';
import { isProfileComplete, toPublicUser } from './users.views.js';

const PROFILE_COLUMNS = ['displayName', 'phone', 'photoId', 'accountType', 'companyId'] as const;

/** `verification` stays until the wallet is closed, because it can hold the payouts. */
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
  /** Emits each user who has saved their profile, vehicle, language or e-mail. */
  readonly accountListeners = new Listeners<UserRow>();

  constructor(
    private readonly repository: UsersRepository,
    private readonly blocks: BlocksRepository,
    private readonly photos: PhotosService,
    private readonly database: Database,
    private readonly config: ServerConfig,
    private readonly clock: Clock,
  ) {}

  /** For a sign-in, which accepts the current terms. */
  async findOrCreateUser(email: string, locale: Locale): Promise<UserRow> {
    const now = this.clock.now();
    const isSuspended = await this.repository.isEmailSuspended(
      computeHmac(this.config.hmacSecret, email),
    );
    return this.repository.upsertUser({
      email,
      locale,
      termsVersion: TERMS_VERSION,
      termsAcceptedAt: now,
      createdAt: now,
      suspendedAt: isSuspended ? now : null,
    });
  }

  async getPublicProfile(viewerId: string, userId: string): Promise<PublicProfile> {
    const user = await this.repository.getUser(userId);
    const { isCounterpartBlocked } = await this.blocks.getRelationship(viewerId, userId);
    return { ...toPublicUser(user), isBlocked: isCounterpartBlocked };
  }

  updateProfile(userId: string, { expectedVersion, ...form }: ProfileForm): Promise<UserRow> {
    const companyId =
      form.accountType === 'professional'
        ? parseRequestValue(professionalFieldsSchema, form).companyId
        : null;
    const profile = { ...form, companyId };
    return this.database.runInTransaction(async () => {
      const user = await this.lockExistingUser(userId);
      const hasChanged = PROFILE_COLUMNS.some((column) => user[column] !== profile[column]);
      if (hasChanged) {
        assertExpected('profileVersion', expectedVersion, user.profileVersion);
      }
      if (user.photoId && user.photoId !== form.photoId) {
        await this.photos.deletePhotos([user.photoId]);
      }
      await this.photos.attachPhotos(form.photoId ? [form.photoId] : [], {
        ownerId: userId,
        purpose: 'avatar',
      });
      const profileVersion = user.profileVersion + (hasChanged ? 1 : 0);
      return this.updateAccount(userId, { ...profile, profileVersion });
    });
  }

  /** The caller has proven that the user owns `email`. */
  async setEmail(userId: string, email: string): Promise<UserRow> {
    const isTaken =
      (await this.repository.findUserByEmail(email)) !== undefined ||
      (await this.repository.isEmailSuspended(computeHmac(this.config.hmacSecret, email)));
    if (isTaken) {
      throw new ApiError('email_taken', 'The email belongs to another account.');
    }
    return this.updateAccount(userId, { email });
  }

  updateVehicle(userId: string, { vehicle, expectedVehicle }: VehicleForm): Promise<UserRow> {
    return this.database.runInTransaction(async () => {
      const user = await this.lockExistingUser(userId);
      if (isDeepStrictEqual(user.vehicle, vehicle)) {
        return user;
      }
      if (expectedVehicle !== undefined && !isDeepStrictEqual(user.vehicle, expectedVehicle)) {
        throw new ApiError('conflict', 'The stored vehicle differs from expectedVehicle.');
      }
      return this.updateAccount(userId, { vehicle });
    });
  }

  updateLocale(userId: string, form: LocaleForm): Promise<UserRow> {
    return this.database.runInTransaction(async () => {
      await this.lockExistingUser(userId);
      return this.updateAccount(userId, form);
    });
  }

  async setSuspension(userId: string, isSuspended: boolean): Promise<void> {
    const suspendedAt = isSuspended ? this.clock.now() : null;
    const user = await this.repository.updateUser(userId, {
      suspendedAt,
      arePayoutsReleased: false,
    });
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

  private async updateAccount(userId: string, changes: Partial<UserColumns>): Promise<UserRow> {
    const user = await this.repository.updateUser(userId, changes);
    await this.accountListeners.emitEvent(user);
    return user;
  }
}
