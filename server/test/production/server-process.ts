import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { promisify } from 'node:util';

import { vi } from 'vitest';

import { SAMPLE_OPERATOR_VARIABLES } from '../../dev/sample-operator.js';
import { SmtpInbox } from '../../dev/smtp-inbox.js';
import { startGatewayServer } from '../support/gateway-server.js';
import { RelayServer } from '../support/relay-server.js';

export const POLLING = { timeout: 40_000, interval: 20 };

export const runProgram = promisify(execFile);

/** Starts the SMTP, gateway and relay servers, and returns the variables that point at them. */
export async function startOutsideServices() {
  const inbox = new SmtpInbox();
  const relay = new RelayServer();
  const gatewayServer = await startGatewayServer();
  return {
    inbox,
    relay,
    gateway: gatewayServer.gateway,
    variables: {
      ...SAMPLE_OPERATOR_VARIABLES,
      HOST: '127.0.0.1',
      PORT: '0',
      PUBLIC_URL: 'https://hayon.example',
      HMAC_SECRET: 'a-secret-of-at-least-32-characters',
      SMTP_URL: await inbox.listen(),
      MAIL_FROM: 'Hayon <hello@hayon.example>',
      PAYMENT_GATEWAY_URL: gatewayServer.url,
      PAYMENT_GATEWAY_SECRET: gatewayServer.secret,
      PUSH_RELAY_URL: await relay.listen(),
    },
    close: () => Promise.all([inbox.close(), relay.close(), gatewayServer.close()]),
  };
}
export type OutsideServices = Awaited<ReturnType<typeof startOutsideServices>>;

/** Runs a built production entry with only `variables` set, and waits until it listens. */
export async function startServerProcess(entryPath: string, variables: NodeJS.ProcessEnv) {
  const child = spawn(process.execPath, [entryPath], {
    env: variables,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exitCode = once(child, 'close').then(([code]) => code as number | null);
  const logLines: string[] = [];
  createInterface(child.stdout).on('line', (line) => logLines.push(line));
  const listLogEntries = () => logLines.map((line) => JSON.parse(line));

  /** Resolves with the exit code. */
  function sendSignal(signal: NodeJS.Signals) {
    child.kill(signal);
    return exitCode;
  }

  try {
    const { url } = await vi.waitUntil(() => {
      if (child.exitCode !== null) {
        throw new Error(`${entryPath} exited with code ${child.exitCode}.`);
      }
      return listLogEntries().find(({ msg }) => msg === 'Listening');
    }, POLLING);
    return { url: url as string, listLogEntries, sendSignal };
  } catch (error) {
    await sendSignal('SIGKILL');
    throw error;
  }
}
export type ServerProcess = Awaited<ReturnType<typeof startServerProcess>>;
