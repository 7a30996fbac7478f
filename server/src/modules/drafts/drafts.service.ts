import { Injectable } from '@nestjs/common';

import { Clock } from '../../common/clock.js';
import { ApiError, createNotFoundError } from '../../common/errors/api-error.js';
import { type Page, type PageQuery, toPage } from '../../common/pagination.js';
import { Database } from '../../database/database.js';
import type { DraftRow } from '../../database/schema/drafts.js';
import { ParcelStatusService } from '../parcels/parcel-status.service.js';
import { PhotosService } from '../photos/photos.service.js';
import { UsersService } from '../users/users.service.js';
import { DraftsRepository } from './drafts.repository.js';
import { type Draft, type DraftContent, draftContentSchema } from './drafts.schemas.js';

@Injectable()
export class DraftsService {
  constructor(
    private readonly repository: DraftsRepository,
    private readonly photos: PhotosService,
    private readonly users: UsersService,
    private readonly database: Database,
    private readonly clock: Clock,
    parcelStatus: ParcelStatusService,
  ) {
    parcelStatus.transitionListeners.addListener(async ({ parcel }) => {
      if (parcel.status === 'published') {
        await this.deleteDraft(parcel.senderId, parcel.id);
      }
    });
  }

  saveDraft(senderId: string, draftId: string, content: DraftContent): Promise<Draft> {
    return this.database.runInTransaction(async () => {
      // Publishing takes the same lock, so a late save cannot recreate a published draft.
      await this.users.lockExistingUser(senderId);
      if (await this.repository.isPublished(draftId)) {
        throw new ApiError('action_not_allowed', `Draft ${draftId} is already published.`);
      }
      await this.photos.attachPhotos(content.photoIds, { ownerId: senderId, purpose: 'parcel' });
      const draft = await this.repository.upsertDraft({
        id: draftId,
        senderId,
        content,
        updatedAt: this.clock.now(),
      });
      return toDraft(draft ?? throwDraftNotFound(draftId));
    });
  }

  async getDraft(senderId: string, draftId: string): Promise<Draft> {
    const draft = await this.repository.findDraft(senderId, draftId);
    return toDraft(draft ?? throwDraftNotFound(draftId));
  }

  async listDrafts(senderId: string, query: PageQuery): Promise<Page<Draft>> {
    return toPage(await this.repository.listDrafts(senderId, query), query, toDraft);
  }

  deleteDraft(senderId: string, draftId: string): Promise<void> {
    return this.repository.deleteDraft(senderId, draftId);
  }
}

function toDraft({ id, content, updatedAt }: DraftRow): Draft {
  return { id, content: draftContentSchema.parse(content), updatedAt };
}

function throwDraftNotFound(draftId: string): never {
  throw createNotFoundError('Draft', draftId);
}
