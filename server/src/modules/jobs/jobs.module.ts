import { Module } from '@nestjs/common';

import { DeadlinesService } from './deadlines.service.js';
import { JobRunner } from './job-runner.js';
import { JobsService } from './jobs.service.js';

@Module({
  providers: [JobsService, DeadlinesService, JobRunner],
  exports: [JobsService, DeadlinesService, JobRunner],
})
export class JobsModule {}
