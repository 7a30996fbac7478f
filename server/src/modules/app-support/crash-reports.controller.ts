import { Body, Controller, Post } from '@nestjs/common';

import { ClientNetwork } from '../../common/client-network.js';
import { Public, ReturnsNothing } from '../../common/route.decorators.js';
import { type CrashReport, crashReportSchema } from './crash-reports.schemas.js';
import { CrashReportsService } from './crash-reports.service.js';

@Public()
@Controller('crash-reports')
export class CrashReportsController {
  constructor(private readonly crashReports: CrashReportsService) {}

  @Post()
  @ReturnsNothing()
  reportCrash(
    @ClientNetwork() clientNetwork: string,
    @Body({ schema: crashReportSchema }) report: CrashReport,
  ): Promise<void> {
    return this.crashReports.logCrash(report, clientNetwork);
  }
}
