/** An unsent form survives navigation, a reload and an expired session, until the tab closes. */
export function readDraft<Values extends object>(draftId: string): Partial<Values> {
  return JSON.parse(sessionStorage.getItem(toKey(draftId)) ?? '{}');
}

export function saveDraft(draftId: string, values: object): void {
  sessionStorage.setItem(toKey(draftId), JSON.stringify(values));
}

export function deleteDraft(draftId: string): void {
  sessionStorage.removeItem(toKey(draftId));
}

export function clearDrafts(): void {
  sessionStorage.clear();
}

function toKey(draftId: string): string {
  return `draft:${draftId}`;
}
