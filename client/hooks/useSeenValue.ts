import { useState } from 'react';

import { getErrorBody } from '@/api/errors';

interface SeenValue<Value> {
  /** As it was when the form opened. */
  initial: Value;
  /** As the user last saw it: the source of the request's precondition. */
  seen: Value;
}

/**
 * Holds the value that a form acts on. A live update does not replace it; a conflict does, so that
 * the form shows the differences between `initial` and `seen` before it is sent again.
 */
export function useSeenValue<Value>(latest: Value, writeError: Error | null): SeenValue<Value> {
  const [state, setState] = useState({ initial: latest, seen: latest, writeError });
  if (writeError !== state.writeError) {
    const isConflict = getErrorBody(writeError)?.code === 'conflict';
    setState({ ...state, writeError, seen: isConflict ? latest : state.seen });
  }
  return state;
}
