import { Body, Controller, Get, Post, Query } from '@nestjs/common';

import type { Page } from '../../common/pagination.js';
import {
  AgentOnly,
  CurrentUser,
  IdParam,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Chargeback,
  type ChargebackForm,
  chargebackFormSchema,
  chargebackPageSchema,
  type ChargebackQuery,
  chargebackQuerySchema,
} from './agent-chargebacks.schemas.js';
import { AgentChargebacksService } from './agent-chargebacks.service.js';

@AgentOnly()
@Controller('agent/chargebacks')
export class AgentChargebacksController {
  constructor(private readonly chargebacks: AgentChargebacksService) {}

  @Get()
  @Returns(chargebackPageSchema)
  listChargebacks(
    @Query({ schema: chargebackQuerySchema }) query: ChargebackQuery,
  ): Promise<Page<Chargeback>> {
    return this.chargebacks.listChargebacks(query);
  }

  @Post(':chargebackId/resolve')
  @ReturnsNothing()
  resolveChargeback(
    @CurrentUser() agent: UserRow,
    @IdParam('chargebackId') chargebackId: string,
    @Body({ schema: chargebackFormSchema }) form: ChargebackForm,
  ): Promise<void> {
    return this.chargebacks.resolveChargeback(agent.id, chargebackId, form);
  }
}
