import { Controller, Get, Param, Req } from '@nestjs/common';
import { ApiExcludeController } from '@nestjs/swagger';
import type { Request } from 'express';

import { ApiError } from '../../common/errors/api-error.js';
import { selectPageLocale } from '../../common/locale.js';
import { Public } from '../../common/route.decorators.js';
import { ServerConfig } from '../../config/server-config.js';
import { pageNameSchema, renderLegalPage } from './render-legal-page.js';

/** The web pages that the app and its store listings link to. */
@Public()
@ApiExcludeController()
@Controller('legal')
export class LegalController {
  constructor(private readonly config: ServerConfig) {}

  @Get(':pageName')
  getLegalPage(@Param('pageName') requestedName: string, @Req() request: Request): string {
    const { data: pageName } = pageNameSchema.safeParse(requestedName);
    if (!pageName) {
      throw new ApiError(
        'not_found',
        `pageName must be one of ${pageNameSchema.options.join(', ')}.`,
      );
    }
    return renderLegalPage(pageName, this.config.operator, selectPageLocale(request));
  }
}
