/** Unsent text survives navigation, a reload and an expired session, until the tab closes. */
export function readDraft(draftId: string): string {
  return sessionStorage.getItem(draftId) ?? '';
}

export function saveDraft(draftId: string, text: string): void {
  sessionStorage.setItem(draftId, text);
}

export function deleteDraft(draftId: string): void {
  sessionStorage.removeItem(draftId);
}

export function clearDrafts(): void {
  sessionStorage.clear();
}
