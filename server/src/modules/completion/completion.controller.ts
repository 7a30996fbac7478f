import { Controller, Post } from '@nestjs/common';

import { CurrentUser, IdParam, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import { CompletionService } from './completion.service.js';

@Controller('parcels/:parcelId')
export class CompletionController {
  constructor(private readonly completion: CompletionService) {}

  @Post('confirm')
  @ReturnsNothing()
  confirmDelivery(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<void> {
    return this.completion.confirmDelivery(user.id, parcelId);
  }
}
