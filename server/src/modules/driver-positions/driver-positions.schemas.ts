import { z } from 'zod';

import { roundCoordinates } from '../../common/coordinates.js';
import { timestampInputSchema, timestampSchema } from '../../common/field-schemas.js';
import { stopNameEnum } from '../../database/schema/tracking.js';
import { coordinatesSchema } from '../routing/routing.schemas.js';

export const stopNameSchema = z.enum(stopNameEnum.enumValues).meta({ id: 'StopName' });

export const driverPositionSchema = z
  .object({ latitude: z.number().min(40).max(53), longitude: z.number().min(-6).max(11) })
  .overwrite(roundCoordinates)
  .meta({ id: 'DriverPosition', description: 'In or near France. It is rounded to 0.01°.' });

export const sharingFormSchema = z
  .object({
    stopName: stopNameSchema,
    position: driverPositionSchema.optional(),
    arrivalAt: timestampInputSchema.optional(),
  })
  .meta({ id: 'SharingForm', description: 'Without a position, arrivalAt is required.' });
export type SharingForm = z.output<typeof sharingFormSchema>;

const sharingSchema = z
  .object({
    parcelId: z.string(),
    stopName: stopNameSchema,
    townName: z.string(),
    isPositionShared: z.boolean().describe('False when the driver gave a time instead.'),
    isThisDevice: z.boolean(),
    arrivalAt: timestampSchema,
    expiresAt: timestampSchema,
  })
  .meta({ id: 'PositionSharing' });

/** What the driver sees. It holds no position. */
export const sharingStateSchema = z
  .object({ sharing: sharingSchema.nullable() })
  .meta({ id: 'SharingState' });
export type SharingState = z.input<typeof sharingStateSchema>;

const approachSchema = z
  .object({
    position: coordinatesSchema,
    path: z.array(coordinatesSchema).describe('The road to the door. Empty off the road network.'),
    distanceKm: z.int(),
  })
  .meta({ id: 'Approach' });
export type Approach = z.input<typeof approachSchema>;

const arrivalSchema = z
  .object({
    stopName: stopNameSchema,
    approach: approachSchema.nullable(),
    arrivalAt: timestampSchema,
    updatedAt: timestampSchema,
    staleAt: timestampSchema,
  })
  .meta({
    id: 'Arrival',
    description: 'The approach is null when the driver gave a time instead.',
  });

/** What the sender and agents see. It is also the payload of the socket's `driver.position`. */
export const arrivalStateSchema = z
  .object({ parcelId: z.string(), arrival: arrivalSchema.nullable() })
  .meta({ id: 'ArrivalState' });
export type ArrivalState = z.input<typeof arrivalStateSchema>;
