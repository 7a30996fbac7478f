import { randomUUID } from 'node:crypto';
import { isDeepStrictEqual } from 'node:util';

import { Injectable, type OnModuleInit } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { assertExpected } from '../../common/preconditions.js';
import { Database } from '../../database/database.js';
import type { DraftRow } from '../../database/schema/drafts.js';
import type { ParcelRow } from '../../database/schema/parcels.js';
import { ParcelCommandsService } from '../parcels/parcel-commands.service.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { RealtimeService } from '../realtime/realtime.service.js';
import { UsersService } from '../users/users.service.js';
import { mergeContent } from './draft-content.js';
import { DraftsRepository } from './drafts.repository.js';
import {
  type Draft,
  type DraftContent,
  draftContentSchema,
  type DraftForm,
} from './drafts.schemas.js';

const MAX_DRAFT_COUNT = 50;

type DraftValues = Omit<DraftRow, 'sequence' | 'updatedAt'> & { content: DraftContent };

@Injectable()
export class DraftsService implements OnModuleInit {
  constructor(
    private readonly repository: DraftsRepository,
    private readonly parcelStatus: ParcelStatusService,
    private readonly parcelCommands: ParcelCommandsService,
    private readonly photos: PhotosService,
    private readonly users: UsersService,
    private readonly realtime: RealtimeService,
    private readonly database: Database,
    private readonly clock: Clock,
  ) {}

  onModuleInit(): void {
    this.parcelStatus.transitionListeners.addListener(async ({ parcel }) => {
      if (parcel.status === 'published') {
        await this.removePublishedDraft(parcel);
      }
    });
  }

  saveDraft(
    senderId: string,
    draftId: string,
    { expectedVersion, ...content }: DraftForm,
  ): Promise<Draft> {
    return this.database.runInTransaction(async () => {
      // Publishing takes the same lock, so a late save cannot recreate a published draft.
      await this.users.lockExistingUser(senderId);
      if (await this.repository.isPublished(draftId)) {
        throw new ApiError('action_not_allowed', `Draft ${draftId} is already published.`);
      }
      const draft = await this.repository.findDraft(senderId, draftId);
      if (!draft) {
        return this.createDraft({ id: draftId, senderId, content, originalParcelId: null });
      }
      const mergedContent = mergeContent(content, toDraft(draft).content);
      if (isDeepStrictEqual(draft.content, mergedContent)) {
        return toDraft(draft);
      }
      assertExpected('version', expectedVersion, draft.version);
      return this.storeDraft({
        id: draftId,
        senderId,
        content: mergedContent,
        originalParcelId: draft.originalParcelId,
        version: draft.version + 1,
      });
    });
  }

  /** Returns the draft that copies `parcel`. Only a new one takes `content`. */
  async findOrCreateCopy({ id, senderId }: ParcelRow, content: DraftContent): Promise<Draft> {
    const copy = await this.repository.findCopy(id);
    return copy
      ? toDraft(copy)
      : this.createDraft({ id: randomUUID(), senderId, content, originalParcelId: id });
  }

  async getDraft(senderId: string, draftId: string): Promise<Draft> {
    const draft = await this.repository.findDraft(senderId, draftId);
    return toDraft(draft ?? throwDraftNotFound(draftId));
  }

  async listDrafts(senderId: string, query: PageQuery): Promise<Page<Draft>> {
    return toPage(await this.repository.listDrafts(senderId, query), query, toDraft);
  }

  async deleteDraft(senderId: string, draftId: string): Promise<void> {
    if (await this.repository.deleteDraft(senderId, draftId)) {
      await this.publishDraftChange(senderId, draftId);
    }
  }

  private async createDraft(values: Omit<DraftValues, 'version'>): Promise<Draft> {
    if ((await this.repository.countDrafts(values.senderId)) >= MAX_DRAFT_COUNT) {
      throw new ApiError(
        'draft_limit_reached',
        `User ${values.senderId} already has ${MAX_DRAFT_COUNT} drafts.`,
      );
    }
    return this.storeDraft({ ...values, version: 1 });
  }

  private async storeDraft(values: DraftValues): Promise<Draft> {
    const { id, senderId, content } = values;
    await this.photos.attachPhotos(content.photoIds, { ownerId: senderId, purpose: 'parcel' });
    const draft = await this.repository.upsertDraft({ ...values, updatedAt: this.clock.now() });
    await this.publishDraftChange(senderId, id);
    return toDraft(draft ?? throwDraftNotFound(id));
  }

  private async removePublishedDraft({ id, senderId }: ParcelRow): Promise<void> {
    const draft = await this.repository.deleteDraft(senderId, id);
    if (draft) {
      await this.publishDraftChange(senderId, id);
    }
    if (draft?.originalParcelId) {
      await this.parcelCommands.linkCopy(draft.originalParcelId, id);
    }
  }

  private publishDraftChange(senderId: string, draftId: string): Promise<void> {
    return this.realtime.publishChange({ resource: 'draft', id: draftId }, [senderId]);
  }
}

function toDraft({ id, version, content, updatedAt }: DraftRow): Draft {
  return { id, version, content: draftContentSchema.parse(content), updatedAt };
}

function throwDraftNotFound(draftId: string): never {
  throw createNotFoundError('Draft', draftId);
}
