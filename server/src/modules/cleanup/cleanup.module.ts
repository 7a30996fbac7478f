import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { PhotosModule } from '../photos/photos.module.js';
import { CleanupService } from './cleanup.service.js';
import { ExpiredRowsRepository } from './expired-rows.repository.js';
import { PhotoReferencesRepository } from './photo-references.repository.js';

@Module({
  imports: [JobsModule, PhotosModule],
  providers: [CleanupService, ExpiredRowsRepository, PhotoReferencesRepository],
})
export class CleanupModule {}
