import { Logger } from '@nestjs/common';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';

import { SystemClock } from '../../common/clock.js';
import { DeadlinesService } from './deadlines.service.js';

beforeEach(() => {
  vi.spyOn(Logger.prototype, 'error').mockReturnValue();
});

afterEach(() => {
  vi.restoreAllMocks();
});

it('processes the next deadline after a query fails', async () => {
  const deadlines = new DeadlinesService(new SystemClock());
  const findOverdueIds = vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue(['a']);
  const processOverdue = vi.fn().mockResolvedValue(undefined);
  deadlines.registerDeadline({ name: 'first', findOverdueIds, processOverdue });
  deadlines.registerDeadline({ name: 'second', findOverdueIds, processOverdue });

  await deadlines.processDeadlines();

  expect(processOverdue).toHaveBeenCalledExactlyOnceWith('a');
});

it('processes the next row after a row fails', async () => {
  const deadlines = new DeadlinesService(new SystemClock());
  const findOverdueIds = vi.fn().mockResolvedValue(['a', 'b']);
  const processOverdue = vi.fn().mockRejectedValue(new Error());
  deadlines.registerDeadline({ name: 'first', findOverdueIds, processOverdue });

  await deadlines.processDeadlines();

  expect(processOverdue).toHaveBeenLastCalledWith('b');
});
