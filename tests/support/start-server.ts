import { type ChildProcess, spawn } from 'node:child_process';
import { createInterface } from 'node:readline';

declare global {
  var serverProcess: ChildProcess;
}

export default async function startServer() {
  const serverProcess = spawn(process.execPath, ['dist-dev/dev/temporary-main.js'], {
    cwd: 'server',
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  globalThis.serverProcess = serverProcess;
  process.env.API_URL = await new Promise<string>((resolve, reject) => {
    createInterface(serverProcess.stdout).on(
      'line',
      (line) => line.startsWith('Listening on ') && resolve(line.replace('Listening on ', '')),
    );
    serverProcess.once('exit', (exitCode) =>
      reject(new Error(`The server exited with status ${exitCode}.`)),
    );
  });
}
