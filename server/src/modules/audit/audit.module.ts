import { Module } from '@nestjs/common';

import { AuditController } from './audit.controller.js';
import { AuditRepository } from './audit.repository.js';
import { AuditService } from './audit.service.js';
import { ImpartialityRepository } from './impartiality.repository.js';
import { ImpartialityService } from './impartiality.service.js';

@Module({
  controllers: [AuditController],
  providers: [AuditService, AuditRepository, ImpartialityService, ImpartialityRepository],
  exports: [AuditService, ImpartialityService],
})
export class AuditModule {}
