import { parseCompanyId } from '../../common/company-id.js';
import type { UserRow } from '../../database/schema/users.js';
import type { Account, PublicUser } from './users.schemas.js';

export function toPublicUser(user: UserRow): PublicUser {
  return {
    id: user.id,
    displayName: user.displayName,
    photoId: user.photoId,
    accountType: user.accountType,
    // Only a professional has a `companyId`, but release 1.0 stored it unchecked.
    hasProBadge: parseCompanyId(user.companyId ?? '') !== undefined,
    vehicleType: user.vehicle?.type ?? null,
    isIdentityVerified: user.verification?.status === 'verified' && !user.deletedAt,
    ratingAvg:
      user.ratingCount === 0 ? null : Math.round((user.ratingSum / user.ratingCount) * 10) / 10,
    ratingCount: user.ratingCount,
    deliveryCount: user.deliveryCount,
    shipmentCount: user.shipmentCount,
    co2SavedKg: user.co2SavedKg,
    createdAt: user.createdAt,
  };
}

export function isProfileComplete(user: UserRow): boolean {
  return user.displayName !== null && user.phone !== null;
}

/** Only deletion removes a user's e-mail. */
export function getUserEmail(user: UserRow): string {
  if (user.email === null) {
    throw new Error(`User ${user.id} is deleted and has no email.`);
  }
  return user.email;
}

export function toAccount(user: UserRow): Account {
  return {
    ...toPublicUser(user),
    email: user.email,
    phone: user.phone,
    companyId: user.companyId,
    profileVersion: user.profileVersion,
    vehicle: user.vehicle,
    locale: user.locale,
    isAgent: user.isAgent,
    isSuspended: user.suspendedAt !== null,
    isProfileComplete: isProfileComplete(user),
  };
}
