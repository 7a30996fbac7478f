import { Controller, Get, StreamableFile } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { CurrentUser, ReturnsFile } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { AccountExportService } from './account-export.service.js';

const CONTENT_TYPE = 'application/zip';

@Controller('me/export')
export class AccountExportController {
  constructor(private readonly accountExport: AccountExportService) {}

  @Get()
  @LimitedAs('computation')
  @ReturnsFile(CONTENT_TYPE)
  async exportAccountData(@CurrentUser() user: UserRow): Promise<StreamableFile> {
    return new StreamableFile(await this.accountExport.createArchive(user.id), {
      type: CONTENT_TYPE,
      disposition: 'attachment; filename="hayon-data.zip"',
    });
  }
}
