import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

declare global {
  var serverProcesses: ChildProcess[];
}

/** Tests set the server's clock, so each Jest worker has a server and a database of its own. */
export default async function startServers({ maxWorkers }: { maxWorkers: number }) {
  globalThis.serverProcesses = [];
  await Promise.all(Array.from({ length: maxWorkers }, (_, index) => startServer(index + 1)));
}

async function startServer(workerId: number) {
  const serverProcess = spawn(process.execPath, ['dist-dev/dev/temporary-main.js'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.serverProcesses.push(serverProcess);
  process.env[`API_URL_${workerId}`] = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on(
      'line',
      (line) => line.startsWith('Listening on ') && resolve(line.replace('Listening on ', '')),
    );
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The server exited with status ${exitCode}.`)),
    );
  });
}
