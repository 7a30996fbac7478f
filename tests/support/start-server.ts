import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

declare global {
  var serverProcesses: ChildProcess[];
}

/** Tests set the server's clock, so each Jest worker has a server and a database of its own. */
export default async function startServers({ maxWorkers }: { maxWorkers: number }) {
  globalThis.serverProcesses = Array.from({ length: maxWorkers }, () => spawnServer());
  const urls = await Promise.all(globalThis.serverProcesses.map(waitForServerUrl));
  urls.forEach((url, index) => (process.env[`API_URL_${index + 1}`] = url));
}

export function spawnServer(...flags: string[]) {
  return spawn(process.execPath, ['dist-dev/dev/temporary-main.js', ...flags], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
}

export function waitForServerUrl(serverProcess: ChildProcess) {
  return new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout!).on(
      'line',
      (line) => line.startsWith('Listening on ') && resolve(line.replace('Listening on ', '')),
    );
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The server exited with status ${exitCode}.`)),
    );
  });
}
