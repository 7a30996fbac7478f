import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';

import { expect, it } from 'vitest';

import { serverEnvironmentSchema } from './environment.js';

const { shape } = serverEnvironmentSchema;

it.each([
  ['SMTP_URL', 'smtp://user:secret@mail.example.com:587'],
  ['SMTP_URL', 'smtp://mail.example.com?requireTLS=false'],
  ['SMTP_URL', 'mail.example.com'],
  ['PAYMENT_GATEWAY_URL', 'http://gateway.example.com'],
  ['PAYMENT_GATEWAY_URL', 'http://127.0.0.1.example.com'],
] as const)('refuses %s=%s', (name, url) => {
  expect(shape[name].safeParse(url).success).toBe(false);
});

it.each([
  ['SMTP_URL', 'smtps://user:secret@mail.example.com'],
  ['SMTP_URL', 'smtp://mail.example.com:587?requireTLS=true'],
  ['SMTP_URL', 'smtp://localhost:25'],
  ['PAYMENT_GATEWAY_URL', 'https://gateway.example.com'],
  ['PAYMENT_GATEWAY_URL', 'http://127.0.0.1:4000'],
  ['PAYMENT_GATEWAY_URL', 'http://[::1]:4000'],
] as const)('accepts %s=%s', (name, url) => {
  expect(shape[name].safeParse(url).success).toBe(true);
});

it('names each variable in .env.example', () => {
  const exampleVariables = parseEnv(readFileSync('.env.example', 'utf8'));
  expect(Object.keys(exampleVariables).sort()).toEqual(Object.keys(shape).sort());
});
