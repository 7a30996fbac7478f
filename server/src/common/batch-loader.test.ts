import { setImmediate } from 'node:timers/promises';

import { expect, it, vi } from 'vitest';

import { BatchLoader } from './batch-loader.js';

function createLoader() {
  const listRows = vi.fn(async (ids: string[]) => {
    await setImmediate();
    return ids.filter((id) => id !== 'unknown').map((id) => ({ id }));
  });
  return { listRows, loader: new BatchLoader(listRows, (row) => row.id) };
}

it('gives each concurrent caller the row of its own key', async () => {
  const { loader } = createLoader();

  const rows = await Promise.all(['a', 'unknown', 'b'].map((id) => loader.findRow(id)));

  expect(rows).toEqual([{ id: 'a' }, undefined, { id: 'b' }]);
});

it('reads concurrent keys with one query', async () => {
  const { loader, listRows } = createLoader();

  await Promise.all(['a', 'b', 'a'].map((id) => loader.findRow(id)));

  expect(listRows.mock.calls).toEqual([[['a', 'b']]]);
});

it('reads a key again for a caller that arrives while its query runs', async () => {
  const { loader, listRows } = createLoader();
  let lateLookup;
  listRows.mockImplementationOnce(() => {
    lateLookup = loader.findRow('a');
    return Promise.resolve([]);
  });

  await loader.findRow('a');

  await expect(lateLookup).resolves.toEqual({ id: 'a' });
});

it('runs the next query after a failed one', async () => {
  const { loader, listRows } = createLoader();
  listRows.mockRejectedValueOnce(new Error('Connection lost'));
  await expect(loader.findRow('a')).rejects.toThrow('Connection lost');

  expect(await loader.findRow('a')).toEqual({ id: 'a' });
});
