import { Module } from '@nestjs/common';

import { PhotosModule } from '../photos/photos.module.js';
import { BlocksController } from './blocks.controller.js';
import { BlocksRepository } from './blocks.repository.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [PhotosModule],
  controllers: [UsersController, BlocksController],
  providers: [UsersService, UsersRepository, BlocksRepository],
  exports: [UsersService, UsersRepository],
})
export class UsersModule {}
