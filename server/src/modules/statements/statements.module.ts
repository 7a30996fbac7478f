import { Module } from '@nestjs/common';

import { JobsModule } from '../jobs/jobs.module.js';
import { UsersModule } from '../users/users.module.js';
import { StatementMailingService } from './statement-mailing.service.js';
import { StatementsController } from './statements.controller.js';
import { StatementsRepository } from './statements.repository.js';
import { StatementsService } from './statements.service.js';

@Module({
  imports: [JobsModule, UsersModule],
  controllers: [StatementsController],
  providers: [StatementsService, StatementsRepository, StatementMailingService],
})
export class StatementsModule {}
