import { randomUUID } from 'expo-crypto';

import { getDraft, getParcelContent } from '@api/sdk.gen';
import type { DraftContent } from '@api/types.gen';
import type { StackRoutes } from '@/constants/routes';
import { listLocalDrafts, readLocalDraft } from '@/offline/local-drafts';
import { createEmptyContent, createSimilarContent } from './draft-content';
import type { NewParcelFlowProps } from './NewParcelFlow';

/** Finds what the form of an unpublished parcel starts from. */
export async function loadInitialDraft(
  params: StackRoutes['PostParcel'],
): Promise<NewParcelFlowProps> {
  if (params?.source === 'draft') {
    return loadDraft(params.id);
  }
  if (params?.source === 'similar') {
    const { data: template } = await getParcelContent({ path: { parcelId: params.id } });
    return createDraft(createSimilarContent(template));
  }
  const interruptedDraft = (await listLocalDrafts()).find(({ isSaved }) => !isSaved);
  return interruptedDraft
    ? { origin: 'restored', draft: interruptedDraft }
    : createDraft(createEmptyContent());
}

/** The phone's copy comes first: it exists only while it has changes that the server lacks. */
async function loadDraft(id: string): Promise<NewParcelFlowProps> {
  const localDraft = await readLocalDraft(id);
  if (localDraft) {
    return { origin: localDraft.isSaved ? 'draft' : 'restored', draft: localDraft };
  }
  const { version, content } = (await getDraft({ path: { draftId: id } })).data;
  return { origin: 'draft', draft: { id, version, content, isSaved: false } };
}

function createDraft(content: DraftContent): NewParcelFlowProps {
  return { origin: 'new', draft: { id: randomUUID(), content, isSaved: false } };
}
