import { type MiddlewareConsumer, Module, type NestModule, RequestMethod } from '@nestjs/common';
import { raw } from 'express';

import { JobsModule } from '../jobs/jobs.module.js';
import { PhotosController } from './photos.controller.js';
import { PhotosRepository } from './photos.repository.js';
import { PhotosService } from './photos.service.js';

const MAX_PHOTO_BYTES = 10_000_000;

@Module({
  imports: [JobsModule],
  controllers: [PhotosController],
  providers: [PhotosService, PhotosRepository],
  exports: [PhotosService],
})
export class PhotosModule implements NestModule {
  configure(consumer: MiddlewareConsumer): void {
    consumer
      .apply(raw({ type: ['image/*', 'application/octet-stream'], limit: MAX_PHOTO_BYTES }))
      .forRoutes({ path: 'photos', method: RequestMethod.POST });
  }
}
