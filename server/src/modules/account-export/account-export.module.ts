import { Module } from '@nestjs/common';

import { PhotosModule } from '../photos/photos.module.js';
import { AccountExportController } from './account-export.controller.js';
import { AccountExportRepository } from './account-export.repository.js';
import { AccountExportService } from './account-export.service.js';

@Module({
  imports: [PhotosModule],
  controllers: [AccountExportController],
  providers: [AccountExportRepository, AccountExportService],
})
export class AccountExportModule {}
