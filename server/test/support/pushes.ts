import { runJobs, server } from './test-server.js';

/** Sends the pushes that are queued, then lists those of `user`, newest first. */
export async function listPushes(user: { id: string }) {
  await runJobs();
  return server.pushSender.listPushes(user.id);
}

export async function listPushTitles(user: { id: string }) {
  return (await listPushes(user)).map((push) => push.title);
}
