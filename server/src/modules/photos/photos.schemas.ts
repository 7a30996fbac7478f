import { z } from 'zod';

import { photoPurposeEnum } from '../../database/schema/photos.js';

export const uploadPhotoQuerySchema = z.object({
  purpose: z.enum(photoPurposeEnum.enumValues).meta({ id: 'PhotoPurpose' }),
});
export type UploadPhotoQuery = z.output<typeof uploadPhotoQuerySchema>;

export const uploadedPhotoSchema = z.object({ id: z.string() }).meta({ id: 'UploadedPhoto' });
export type UploadedPhoto = z.input<typeof uploadedPhotoSchema>;

export const PHOTO_SIZES = ['full', 'thumbnail'] as const;
export type PhotoSize = (typeof PHOTO_SIZES)[number];

export const photoQuerySchema = z.object({ size: z.enum(PHOTO_SIZES).default('full') });
export type PhotoQuery = z.output<typeof photoQuerySchema>;
