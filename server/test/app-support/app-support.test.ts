import { describe, expect, it } from 'vitest';

import { isOlderVersion } from '../../src/common/app-version.js';
import { server, useTestServer } from '../support/test-server.js';
import { createClient } from '../support/users.js';

useTestServer();

describe('the minimum version', () => {
  it('refuses an older app', async () => {
    const { body } = await createClient().get('/health').set('X-App-Version', '0.9.0').expect(426);
    expect(body.code).toBe('update_required');
  });

  it('admits an app of that version', async () => {
    expect((await createClient().get('/health').set('X-App-Version', '1.0.0')).status).toBe(200);
  });

  it('admits a request without the header', async () => {
    expect((await createClient().get('/health')).status).toBe(200);
  });

  it('is compared number by number', () => {
    expect(isOlderVersion('2.9.0', '2.10.0')).toBe(true);
  });
});

it("gives the server's time with a response", async () => {
  const { headers } = await createClient().get('/health');
  expect(headers['x-server-time']).toBe(server.clock.now().toISOString());
});

describe('a crash report', () => {
  const report = {
    errorName: 'TypeError',
    frames: ['StopCard:1:20417'],
    appVersion: '2.0.0',
    platform: 'ios',
    isFatal: true,
  };

  it('is written to the log', async () => {
    await createClient().post('/crash-reports', report).expect(204);
    expect(server.logLines.join('')).toContain('StopCard:1:20417');
  });

  it('is refused when a frame holds free text', async () => {
    const response = await createClient().post('/crash-reports', {
      ...report,
      frames: ['camille@example.com'],
    });
    expect(response.status).toBe(400);
  });

  it('names a missing field as required', async () => {
    const { body } = await createClient().post('/crash-reports', { ...report, isFatal: undefined });
    expect(body.fieldErrors).toEqual([{ field: 'isFatal', code: 'required' }]);
  });
});
