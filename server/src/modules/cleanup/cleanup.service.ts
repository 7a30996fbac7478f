import { Injectable } from '@nestjs/common';
import { subDays, subMinutes } from 'date-fns';

import { splitIntoBatches } from '../../common/arrays.js';
import { Clock } from '../../common/clock.js';
import { Database } from '../../database/database.js';
import { SIGN_IN_CODE_LIFETIME_MINUTES } from '../auth/auth.mails.js';
import { MAX_SESSION_IDLE_DAYS } from '../auth/sessions.service.js';
import { JobsService } from '../jobs/jobs.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { ExpiredRowsRepository } from './expired-rows.repository.js';
import { PhotoReferencesRepository } from './photo-references.repository.js';

/** Longer than the retries of an e-mail, even with an outage of two days. */
export const NOTIFICATION_RETENTION_DAYS = 3;
/** Gives an operator time to read the error. */
const FAILED_JOB_RETENTION_DAYS = 14;
/** A phone's offline queue can attach a photo many days after uploading it. */
export const UNATTACHED_PHOTO_RETENTION_DAYS = 30;
const PHOTO_BATCH_SIZE = 1000;

@Injectable()
export class CleanupService {
  constructor(
    private readonly expiredRows: ExpiredRowsRepository,
    private readonly photoReferences: PhotoReferencesRepository,
    private readonly photos: PhotosService,
    private readonly database: Database,
    private readonly clock: Clock,
    jobs: JobsService,
  ) {
    jobs.createSchedule({
      name: 'delete_expired_rows',
      cronPattern: '17 * * * *',
      handleJob: () => this.deleteExpiredRows(),
    });
    jobs.createSchedule({
      name: 'delete_unattached_photos',
      cronPattern: '37 2 * * *',
      handleJob: () => this.deleteUnattachedPhotos(),
    });
  }

  async deleteExpiredRows(): Promise<void> {
    const now = this.clock.now();
    await this.expiredRows.deleteSignInCodes(subMinutes(now, SIGN_IN_CODE_LIFETIME_MINUTES));
    await this.expiredRows.deleteSessions(subDays(now, MAX_SESSION_IDLE_DAYS));
    await this.expiredRows.deleteRateLimits(now);
    await this.expiredRows.deleteNotifications(subDays(now, NOTIFICATION_RETENTION_DAYS));
    await this.expiredRows.deleteFailedJobs(subDays(now, FAILED_JOB_RETENTION_DAYS));
  }

  async deleteUnattachedPhotos(): Promise<void> {
    const photoIds = await this.photoReferences.listUnattachedIds(
      subDays(this.clock.now(), UNATTACHED_PHOTO_RETENTION_DAYS),
    );
    for (const batch of splitIntoBatches(photoIds, PHOTO_BATCH_SIZE)) {
      await this.database.runInTransaction(() => this.photos.deletePhotos(batch));
    }
  }
}
