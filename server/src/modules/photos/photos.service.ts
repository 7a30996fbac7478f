import { randomUUID } from 'node:crypto';

import { Injectable } from '@nestjs/common';
import { secondsInDay } from 'date-fns/constants';

import { Clock } from '../../common/clock.js';
import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import type { PhotoPurpose } from '../../database/schema/photos.js';
import type { UserRow } from '../../database/schema/users.js';
import { PhotoStorage } from '../../integrations/photo-storage/photo-storage.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { encodePhoto } from './encode-photo.js';
import { PhotosRepository } from './photos.repository.js';
import { PHOTO_SIZES, type PhotoSize } from './photos.schemas.js';

const PURPOSES_VISIBLE_TO_ALL: PhotoPurpose[] = ['avatar', 'parcel'];
/** The limit on writes alone would let one account fill the disk. */
const PHOTOS_PER_USER: RateLimit = {
  name: 'photos_per_user',
  maxCount: 500,
  periodSeconds: secondsInDay,
};

interface Attachment {
  ownerId: string;
  purpose: PhotoPurpose;
  /** The other party, who gains read access. */
  readerId?: string;
}

@Injectable()
export class PhotosService {
  private readonly fileDeletions: JobQueue<{ photoId: string }>;

  constructor(
    private readonly repository: PhotosRepository,
    private readonly storage: PhotoStorage,
    private readonly rateLimiter: RateLimiter,
    private readonly clock: Clock,
    jobs: JobsService,
  ) {
    this.fileDeletions = jobs.createQueue({
      name: 'delete_photo_files',
      handleJob: ({ photoId }) =>
        Promise.all(PHOTO_SIZES.map((size) => storage.deleteFile(toFileName(photoId, size)))),
    });
  }

  async storePhoto(ownerId: string, purpose: PhotoPurpose, upload: Buffer): Promise<string> {
    await this.rateLimiter.consumePoint(PHOTOS_PER_USER, ownerId);
    const id = randomUUID();
    const images = await encodePhoto(upload);
    await Promise.all(
      PHOTO_SIZES.map((size) => this.storage.writeFile(toFileName(id, size), images[size])),
    );
    await this.repository.insertPhoto({ id, ownerId, purpose, createdAt: this.clock.now() });
    return id;
  }

  /** Call this before storing photo ids from a request: users attach only their own uploads. */
  async attachPhotos(
    photoIds: string[],
    { ownerId, purpose, readerId }: Attachment,
  ): Promise<void> {
    if (photoIds.length === 0) {
      return;
    }
    const usableIds = (await this.repository.findPhotos(photoIds))
      .filter((photo) => photo.ownerId === ownerId && photo.purpose === purpose)
      .filter((photo) => photo.readerId === null || photo.readerId === readerId)
      .map((photo) => photo.id);
    const unusableId = photoIds.find((photoId) => !usableIds.includes(photoId));
    if (unusableId) {
      throw new ApiError(
        'photo_not_found',
        `Photo ${unusableId} is not a ${purpose} upload of the caller.`,
      );
    }
    if (readerId) {
      await this.repository.setReader(photoIds, readerId);
    }
  }

  async assertCanRead(user: UserRow, photoId: string): Promise<void> {
    const [photo] = await this.repository.findPhotos([photoId]);
    const isParty = photo?.ownerId === user.id || photo?.readerId === user.id;
    if (!photo || !(isParty || user.isAgent || PURPOSES_VISIBLE_TO_ALL.includes(photo.purpose))) {
      throw createNotFoundError('Photo', photoId);
    }
  }

  readPhoto(photoId: string, size: PhotoSize): Promise<Buffer> {
    return this.storage.readFile(toFileName(photoId, size));
  }

  /** Deletes the rows in the caller's transaction, and the files after it commits. */
  async deletePhotos(photoIds: string[]): Promise<void> {
    await this.repository.deletePhotos(photoIds);
    await this.fileDeletions.enqueueJobs(photoIds.map((photoId) => ({ photoId })));
  }
}

function toFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}
