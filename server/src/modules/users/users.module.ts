import { Module } from '@nestjs/common';

import { PhotosModule } from '../photos/photos.module.js';
import { BlocksController } from './blocks.controller.js';
import { BlocksRepository } from './blocks.repository.js';
import { BlocksService } from './blocks.service.js';
import { InteractionPolicyService } from './interaction-policy.service.js';
import { UsersController } from './users.controller.js';
import { UsersRepository } from './users.repository.js';
import { UsersService } from './users.service.js';

@Module({
  imports: [PhotosModule],
  controllers: [UsersController, BlocksController],
  providers: [
    UsersService,
    UsersRepository,
    BlocksService,
    BlocksRepository,
    InteractionPolicyService,
  ],
  exports: [UsersService, UsersRepository, BlocksService, InteractionPolicyService],
})
export class UsersModule {}
