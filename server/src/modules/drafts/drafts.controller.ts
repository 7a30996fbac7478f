import { Body, Controller, Delete, Get, Post, Put, Query } from '@nestjs/common';

import { type Page, type PageQuery, pageQuerySchema } from '../../common/pagination.js';
import { CurrentUser, IdParam, Returns, ReturnsNothing } from '../../common/route.decorators.js';
import type { UserRow } from '../../database/schema/users.js';
import {
  type Draft,
  type DraftForm,
  draftFormSchema,
  draftPageSchema,
  draftSchema,
  type ParcelContent,
  parcelContentSchema,
} from './drafts.schemas.js';
import { DraftsService } from './drafts.service.js';
import { ParcelCopiesService } from './parcel-copies.service.js';

@Controller()
export class DraftsController {
  constructor(
    private readonly drafts: DraftsService,
    private readonly parcelCopies: ParcelCopiesService,
  ) {}

  @Get('drafts')
  @Returns(draftPageSchema)
  listDrafts(
    @CurrentUser() user: UserRow,
    @Query({ schema: pageQuerySchema }) query: PageQuery,
  ): Promise<Page<Draft>> {
    return this.drafts.listDrafts(user.id, query);
  }

  @Get('drafts/:draftId')
  @Returns(draftSchema)
  getDraft(@CurrentUser() user: UserRow, @IdParam('draftId') draftId: string): Promise<Draft> {
    return this.drafts.getDraft(user.id, draftId);
  }

  @Put('drafts/:draftId')
  @Returns(draftSchema)
  saveDraft(
    @CurrentUser() user: UserRow,
    @IdParam('draftId') draftId: string,
    @Body({ schema: draftFormSchema }) form: DraftForm,
  ): Promise<Draft> {
    return this.drafts.saveDraft(user.id, draftId, form);
  }

  @Delete('drafts/:draftId')
  @ReturnsNothing()
  deleteDraft(@CurrentUser() user: UserRow, @IdParam('draftId') draftId: string): Promise<void> {
    return this.drafts.deleteDraft(user.id, draftId);
  }

  @Get('parcels/:parcelId/content')
  @Returns(parcelContentSchema)
  getParcelContent(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<ParcelContent> {
    return this.parcelCopies.getParcelContent(user.id, parcelId);
  }

  @Post('parcels/:parcelId/copy')
  @Returns(draftSchema)
  copyParcelToDraft(
    @CurrentUser() user: UserRow,
    @IdParam('parcelId') parcelId: string,
  ): Promise<Draft> {
    return this.parcelCopies.copyParcelToDraft(user.id, parcelId);
  }
}
