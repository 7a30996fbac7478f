import { randomUUID } from 'node:crypto';

import { Injectable, Logger } from '@nestjs/common';
import { secondsInDay } from 'date-fns/constants';

import { Clock } from '../../common/clock.js';
import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { describeError } from '../../common/errors/describe-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import { hasAgentAccess, type Session } from '../../common/route.decorators.js';
import type { PhotoPurpose, PhotoRow } from '../../database/schema/photos.js';
import { PhotoStorage } from '../../integrations/photo-storage/photo-storage.js';
import { type JobQueue, JobsService } from '../jobs/jobs.service.js';
import { encodePhoto } from './encode-photo.js';
import { PhotosRepository } from './photos.repository.js';
import { PHOTO_SIZES, type PhotoSize } from './photos.schemas.js';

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
  private readonly logger = new Logger(PhotosService.name);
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
      runner: 'background',
      handleJob: ({ photoId }) => this.deleteFiles(photoId),
    });
  }

  async storePhoto(ownerId: string, purpose: PhotoPurpose, upload: Buffer): Promise<string> {
    await this.rateLimiter.consumePoint(PHOTOS_PER_USER, ownerId);
    const id = randomUUID();
    await this.writeFiles(id, await encodePhoto(upload));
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

  async assertCanRead(session: Session, photoId: string): Promise<void> {
    const [photo] = await this.repository.findPhotos([photoId]);
    if (!photo || !(await this.canRead(session, photo))) {
      throw createNotFoundError('Photo', photoId);
    }
  }

  async readPhoto(photoId: string, size: PhotoSize): Promise<Buffer> {
    const image = await this.storage.readFile(toFileName(photoId, size));
    if (!image) {
      throw createNotFoundError('Photo', photoId);
    }
    return image;
  }

  /** Deletes the rows in the caller's transaction, and the files after it commits. */
  async deletePhotos(photoIds: string[]): Promise<void> {
    await this.repository.deletePhotos(photoIds);
    await this.fileDeletions.enqueueJobs(photoIds.map((photoId) => ({ photoId })));
  }

  /** Writes every size or none. */
  private async writeFiles(photoId: string, images: Record<PhotoSize, Buffer>): Promise<void> {
    try {
      for (const size of PHOTO_SIZES) {
        await this.storage.writeFile(toFileName(photoId, size), images[size]);
      }
    } catch (error) {
      this.logger.error(`Cannot store photo ${photoId}: ${describeError(error)}`);
      // The same fault can prevent the deletion, but then no file was created.
      await this.deleteFiles(photoId).catch(() => undefined);
      throw new ApiError('photo_storage_unavailable', 'The photo storage refused the write.');
    }
  }

  private async deleteFiles(photoId: string): Promise<void> {
    await Promise.all(
      PHOTO_SIZES.map((size) => this.storage.deleteFile(toFileName(photoId, size))),
    );
  }

  private async canRead(session: Session, photo: PhotoRow): Promise<boolean> {
    const userId = session.user.id;
    const isParty = photo.ownerId === userId || photo.readerId === userId;
    if (isParty || hasAgentAccess(session) || photo.purpose === 'avatar') {
      return true;
    }
    return photo.purpose === 'parcel' && !(await this.repository.isTakenDownFor(photo, userId));
  }
}

function toFileName(photoId: string, size: PhotoSize): string {
  return `${photoId}-${size}.jpg`;
}
