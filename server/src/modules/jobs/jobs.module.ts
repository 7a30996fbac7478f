import { Module } from '@nestjs/common';

import { AbandonedJobsService } from './abandoned-jobs.service.js';
import { DeadlinesService } from './deadlines.service.js';
import { JobRunner } from './job-runner.js';
import { JobsService } from './jobs.service.js';

@Module({
  providers: [JobsService, DeadlinesService, JobRunner, AbandonedJobsService],
  exports: [JobsService, DeadlinesService, JobRunner],
})
export class JobsModule {}
