import { Body, Controller, Delete, Get, Post, Put } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import type { Page } from '../../common/pagination.js';
import {
  CurrentUser,
  IdParam,
  PublishesToCaller,
  Returns,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Alert,
  type AlertForm,
  alertFormSchema,
  alertPageSchema,
  alertSchema,
} from './alerts.schemas.js';
import { AlertsService } from './alerts.service.js';

@Controller('alerts')
export class AlertsController {
  constructor(private readonly alerts: AlertsService) {}

  /** The limit on a user's alerts keeps the list to one page. */
  @Get()
  @LimitedAs('computation')
  @Returns(alertPageSchema)
  async listAlerts(@CurrentUser() user: UserRow): Promise<Page<Alert>> {
    return { items: await this.alerts.listAlerts(user), nextCursor: null };
  }

  @Post()
  @Returns(alertSchema)
  @PublishesToCaller('alert')
  createAlert(
    @CurrentUser() user: UserRow,
    @Body({ schema: alertFormSchema }) form: AlertForm,
  ): Promise<Alert> {
    return this.alerts.createAlert(user, form);
  }

  @Put(':alertId')
  @Returns(alertSchema)
  @PublishesToCaller('alert')
  updateAlert(
    @CurrentUser() user: UserRow,
    @IdParam('alertId') alertId: string,
    @Body({ schema: alertFormSchema }) form: AlertForm,
  ): Promise<Alert> {
    return this.alerts.updateAlert(user, alertId, form);
  }

  @Delete(':alertId')
  @ReturnsNothing()
  @PublishesToCaller('alert')
  deleteAlert(@CurrentUser() user: UserRow, @IdParam('alertId') alertId: string): Promise<void> {
    return this.alerts.deleteAlert(user.id, alertId);
  }
}
