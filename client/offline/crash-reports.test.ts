import { reportCrash } from '@api/sdk.gen';
import { recordCrash, sendStoredCrashReport } from './crash-reports';

jest.mock('@api/sdk.gen', () => ({ reportCrash: jest.fn(async () => undefined) }));

async function getSentReport(error: Error) {
  await recordCrash(error, { appVersion: '2.0.0', isFatal: true });
  await sendStoredCrashReport();
  return jest.mocked(reportCrash).mock.lastCall![0].body;
}

it('keeps the frame of an async function in a Hermes stack', async () => {
  const stack = 'Error\n    at ?anon_0_ (address at index.android.bundle:1:2345)';
  expect((await getSentReport(Object.assign(new Error(), { stack }))).frames).toEqual([
    'anon_0_:1:2345',
  ]);
});

it("reduces an error's name to the characters that the server accepts", async () => {
  const error = Object.assign(new Error(), { name: '[Worklets] Error' });
  expect((await getSentReport(error)).errorName).toBe('Worklets Error');
});
