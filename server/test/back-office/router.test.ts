import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

import express from 'express';
import supertest from 'supertest';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createBackOfficeRouter } from '../../src/back-office-router.js';

const INDEX_PAGE = '<title>Hayon Support</title>';

let buildDirectory: string;

beforeAll(async () => {
  buildDirectory = await mkdtemp(path.join(tmpdir(), 'hayon-admin-'));
  await mkdir(path.join(buildDirectory, 'assets'));
  await writeFile(path.join(buildDirectory, 'index.html'), INDEX_PAGE);
  await writeFile(path.join(buildDirectory, 'assets/index-1a2b.js'), '');
});

afterAll(() => rm(buildDirectory, { recursive: true }));

function requestPath(urlPath: string) {
  return supertest(express().use('/admin', createBackOfficeRouter(buildDirectory))).get(urlPath);
}

it.each(['/admin/', '/admin/tickets/42'])('serves the page at %s', async (urlPath) => {
  expect((await requestPath(urlPath)).text).toBe(INDEX_PAGE);
});

it('redirects /admin to /admin/', async () => {
  expect((await requestPath('/admin')).headers.location).toBe('/admin/');
});

it('lets the page show blob images', async () => {
  const { headers } = await requestPath('/admin/');

  expect(headers['content-security-policy']).toContain("img-src 'self' blob:");
});

it('marks an asset as immutable', async () => {
  const { headers } = await requestPath('/admin/assets/index-1a2b.js');

  expect(headers['cache-control']).toContain('immutable');
});

it('answers 404 for an asset of an earlier build', async () => {
  expect((await requestPath('/admin/assets/index-0000.js')).status).toBe(404);
});
