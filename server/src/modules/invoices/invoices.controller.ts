import { Body, Controller, Get, Put, Query, type StreamableFile } from '@nestjs/common';

import { LimitedAs } from '../../common/concurrency.interceptor.js';
import { toDownload } from '../../common/generated-file.js';
import type { Page } from '../../common/pagination.js';
import {
  CurrentUser,
  IdParam,
  PublishesToCaller,
  Returns,
  ReturnsFile,
  ReturnsNothing,
} from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type BillingDetailsForm,
  billingDetailsFormSchema,
  type BillingSettings,
  billingSettingsSchema,
  type Invoice,
  invoicePageSchema,
  type InvoiceQuery,
  invoiceQuerySchema,
} from './invoices.schemas.js';
import { InvoicesService } from './invoices.service.js';

@Controller()
export class InvoicesController {
  constructor(private readonly invoices: InvoicesService) {}

  @Get('invoices')
  @Returns(invoicePageSchema)
  listInvoices(
    @CurrentUser() user: UserRow,
    @Query({ schema: invoiceQuerySchema }) query: InvoiceQuery,
  ): Promise<Page<Invoice>> {
    return this.invoices.listInvoices(user.id, query);
  }

  @Get('invoices/:invoiceId')
  @LimitedAs('computation')
  @ReturnsFile('application/pdf')
  async getInvoice(
    @CurrentUser() user: UserRow,
    @IdParam('invoiceId') invoiceId: string,
  ): Promise<StreamableFile> {
    return toDownload(await this.invoices.renderInvoice(user, invoiceId));
  }

  @Get('me/billing-details')
  @Returns(billingSettingsSchema)
  getBillingDetails(@CurrentUser() user: UserRow): Promise<BillingSettings> {
    return this.invoices.getBillingSettings(user.id);
  }

  @Put('me/billing-details')
  @ReturnsNothing()
  @PublishesToCaller('settings')
  updateBillingDetails(
    @CurrentUser() user: UserRow,
    @Body({ schema: billingDetailsFormSchema }) form: BillingDetailsForm,
  ): Promise<void> {
    return this.invoices.updateBillingDetails(user.id, form);
  }
}
