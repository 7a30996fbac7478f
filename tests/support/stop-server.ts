import { once } from 'node:events';

export default async function stopServer() {
  if (globalThis.serverProcess.kill()) {
    await once(globalThis.serverProcess, 'exit');
  }
}
