import { z } from 'zod';

import {
  companyIdSchema,
  idSchema,
  lineSchema,
  phoneSchema,
  timestampSchema,
} from '../../common/field-schemas.js';
import { localeSchema } from '../../common/locale.js';
import { createPageSchema } from '../../common/pagination.js';
import { accountTypeEnum, VEHICLE_TYPES } from '../../database/schema/users.js';
import { isReservedName } from './reserved-names.js';
import { normalizePlate } from './vehicles.js';

const accountTypeSchema = z.enum(accountTypeEnum.enumValues).meta({ id: 'AccountType' });
const vehicleTypeSchema = z.enum(VEHICLE_TYPES).meta({ id: 'VehicleType' });

/** How to recognize a vehicle at the door. Only its driver, agents and a current booking see it. */
export const vehicleIdentitySchema = z
  .object({
    model: lineSchema.max(40).optional(),
    color: lineSchema.max(20).optional(),
    plate: lineSchema.overwrite(normalizePlate).max(15).optional(),
  })
  .meta({ id: 'VehicleIdentity' });

const vehicleSchema = z
  .object({
    type: vehicleTypeSchema,
    maxLengthCm: z.int().min(30).max(600),
    maxVolumeM3: z.number().min(0.1).max(30),
    maxLoadKg: z.int().min(10).max(3500),
    ...vehicleIdentitySchema.shape,
  })
  .meta({ id: 'Vehicle' });

export const vehiclePageSchema = createPageSchema(vehicleSchema).meta({ id: 'VehiclePage' });

export const profileFormSchema = z
  .object({
    displayName: lineSchema
      .min(2)
      .max(40)
      .refine((name) => !isReservedName(name), 'reserved_name'),
    accountType: accountTypeSchema,
    companyId: lineSchema
      .max(30)
      .nullable()
      .default(null)
      .describe('A SIREN, SIRET or French VAT number. Ignored for an individual.'),
    phone: phoneSchema,
    photoId: idSchema.nullable().default(null),
    vehicle: vehicleSchema.nullable().optional().describe('Omit it to keep the current vehicle.'),
    expectedVersion: z.int().optional().describe('The profileVersion that the user saw.'),
  })
  .meta({ id: 'ProfileForm' });
export type ProfileForm = z.output<typeof profileFormSchema>;

/** Checked apart from the form, since an individual does not see the field and could not correct it. */
export const professionalFieldsSchema = z.object({ companyId: companyIdSchema.nullable() });

export const vehicleFormSchema = z
  .object({
    vehicle: vehicleSchema.nullable(),
    expectedVehicle: vehicleSchema.nullable().optional().describe('The vehicle that the user saw.'),
  })
  .meta({ id: 'VehicleForm' });
export type VehicleForm = z.output<typeof vehicleFormSchema>;

export const localeFormSchema = z.object({ locale: localeSchema }).meta({ id: 'LocaleForm' });
export type LocaleForm = z.output<typeof localeFormSchema>;

/** What any signed-in user may see of another. */
export const publicUserSchema = z
  .object({
    id: z.string(),
    displayName: z.string().nullable().describe('Null before Profile setup and after deletion.'),
    photoId: z.string().nullable(),
    accountType: accountTypeSchema,
    hasProBadge: z.boolean().describe('A professional with a valid company ID.'),
    vehicleType: vehicleTypeSchema.nullable(),
    isIdentityVerified: z.boolean().describe('By the payment provider.'),
    ratingAvg: z.number().nullable(),
    ratingCount: z.int(),
    deliveryCount: z.int(),
    shipmentCount: z.int(),
    co2SavedKg: z.int(),
    createdAt: timestampSchema,
  })
  .meta({ id: 'PublicUser' });
export type PublicUser = z.input<typeof publicUserSchema>;

export const publicUserPageSchema = createPageSchema(publicUserSchema).meta({
  id: 'PublicUserPage',
});

export const publicProfileSchema = publicUserSchema
  .extend({ isBlocked: z.boolean().describe('Whether the caller has blocked this user.') })
  .meta({ id: 'PublicProfile' });
export type PublicProfile = z.input<typeof publicProfileSchema>;

/** What users see of themselves. */
export const accountSchema = publicUserSchema
  .extend({
    email: z.string().nullable(),
    phone: z.string().nullable(),
    companyId: z.string().nullable(),
    profileVersion: z.int(),
    vehicle: vehicleSchema.nullable(),
    locale: localeSchema,
    isAgent: z.boolean(),
    isSuspended: z.boolean(),
    isProfileComplete: z.boolean(),
  })
  .meta({ id: 'Account' });
export type Account = z.input<typeof accountSchema>;
