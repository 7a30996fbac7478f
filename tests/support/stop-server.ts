import type { ChildProcess } from 'node:child_process';
import { once } from 'node:events';

export default async function stopServers() {
  for (const serverProcess of globalThis.serverProcesses) {
    await stopServer(serverProcess);
  }
}

export async function stopServer(serverProcess: ChildProcess) {
  if (serverProcess.kill()) {
    await once(serverProcess, 'exit');
  }
}
