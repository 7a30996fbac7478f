import { once } from 'node:events';

export default async function stopServers() {
  for (const serverProcess of globalThis.serverProcesses) {
    if (serverProcess.kill()) {
      await once(serverProcess, 'exit');
    }
  }
}
