import { Body, Controller, Get, Post } from '@nestjs/common';

import { CurrentUser, IdParam, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type CancellationForm,
  cancellationFormSchema,
  type CancellationPreview,
  cancellationPreviewSchema,
} from './cancellation.schemas.js';
import { CancellationService } from './cancellation.service.js';

@Controller('parcels/:parcelId')
export class CancellationController {
  constructor(private readonly cancellation: CancellationService) {}

  @Get('cancellation')
  @Returns(cancellationPreviewSchema)
  getCancellationPreview(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<CancellationPreview> {
    return this.cancellation.getPreview(user.id, parcelId);
  }

  @Post('cancel')
  @ReturnsNothing()
  cancelParcel(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
    @Body({ schema: cancellationFormSchema }) form: CancellationForm,
  ): Promise<void> {
    return this.cancellation.cancelParcel(user.id, parcelId, form);
  }
}
