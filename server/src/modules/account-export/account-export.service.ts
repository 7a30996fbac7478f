import { Readable } from 'node:stream';

import { Injectable, Logger } from '@nestjs/common';
import { secondsInHour } from 'date-fns/constants';
import { getTableName } from 'drizzle-orm';
import { ZipFile } from 'yazl';

import { describeError } from '../../common/errors/describe-error.js';
import { type RateLimit, RateLimiter } from '../../common/rate-limiter.js';
import { PERSONAL_TABLES } from '../../database/personal-tables.js';
import { PhotosService } from '../photos/photos.service.js';
import { AccountExportRepository } from './account-export.repository.js';

const EXPORTS_PER_USER: RateLimit = {
  name: 'exports_per_user',
  maxCount: 5,
  periodSeconds: secondsInHour,
};

@Injectable()
export class AccountExportService {
  private readonly logger = new Logger(AccountExportService.name);

  constructor(
    private readonly repository: AccountExportRepository,
    private readonly photos: PhotosService,
    private readonly rateLimiter: RateLimiter,
  ) {}

  /** Returns a ZIP archive with a JSON file for each table that has rows, and the user's photos. */
  async createArchive(userId: string): Promise<Readable> {
    await this.rateLimiter.consumePoint(EXPORTS_PER_USER, userId);
    const archive = new ZipFile();
    for (const personalTable of PERSONAL_TABLES) {
      const rows = await this.repository.listRows(personalTable, userId);
      if (rows.length > 0) {
        const fileName = `${getTableName(personalTable.table)}.json`;
        archive.addBuffer(Buffer.from(JSON.stringify(rows, null, 2)), fileName);
      }
    }
    // Each photo is read when the download reaches it, so memory does not grow with their number.
    for (const photoId of await this.repository.listPhotoIds(userId)) {
      archive.addReadStreamLazy(`photos/${photoId}.jpg`, { compress: false }, (provideStream) =>
        provideStream(null, Readable.from(this.readPhoto(photoId))),
      );
    }
    archive.end();
    return archive.outputStream as Readable;
  }

  /** The response has already started, so an unreadable photo becomes an empty file. */
  private async *readPhoto(photoId: string): AsyncGenerator<Buffer> {
    try {
      yield await this.photos.readPhoto(photoId, 'full');
    } catch (error) {
      this.logger.warn(`Cannot export photo ${photoId}: ${describeError(error)}`);
    }
  }
}
