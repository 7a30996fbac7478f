import { describe, expect, it } from 'vitest';

import { SAMPLE_OPERATOR } from '../../dev/sample-operator.js';
import { renderLegalPage } from '../../src/modules/legal/render-legal-page.js';
import { TERMS_VERSION } from '../../src/modules/users/terms-version.js';
import { UsersRepository } from '../../src/modules/users/users.repository.js';
import { server, useTestServer } from '../support/test-server.js';
import { createClient, createUser, readEmailedCode } from '../support/users.js';

useTestServer();

async function readPage(path: string, acceptedLanguages = 'en-GB') {
  const request = createClient().get(`/legal/${path}`).set('Accept-Language', acceptedLanguages);
  return (await request.expect(200)).text.replace(/\s+/g, ' ');
}

describe.each([
  ['terms', 'Terms of use', 'Conditions d’utilisation'],
  ['privacy', 'Privacy', 'Confidentialité'],
  ['notice', 'Legal notice', 'Mentions légales'],
  ['cover', 'What is covered', 'Ce que couvre la garantie'],
  ['prohibited-items', 'Prohibited items', 'Objets interdits'],
  ['delete-account', 'Deleting your account', 'Supprimer votre compte'],
])('the page %s', (pageName, englishTitle, frenchTitle) => {
  it("is in the visitor's language", async () => {
    expect(await readPage(pageName, 'fr-FR')).toContain(`<h1>${frenchTitle}</h1>`);
  });

  it('is in the language that the link asks for', async () => {
    expect(await readPage(`${pageName}?lang=en`, 'fr-FR')).toContain(`<h1>${englishTitle}</h1>`);
  });
});

it('names the configured mediator', async () => {
  expect(await readPage('notice')).toContain(SAMPLE_OPERATOR.mediator);
});

it('quotes the cover fee that checkout charges', async () => {
  expect(await readPage('cover')).toContain('Up to 1,000 €, for 17 €');
});

it("keeps the operator's details as text", () => {
  const operator = { ...SAMPLE_OPERATOR, name: 'Roux & <Fils>' };
  expect(renderLegalPage('notice', operator, 'en')).toContain('Roux &amp; &lt;Fils&gt;');
});

it('has no other page', async () => {
  expect((await createClient().get('/legal/constructor')).status).toBe(404);
});

it('records the version and time of the terms at sign-in', async () => {
  const { id, email } = await createUser({ termsVersion: null, termsAcceptedAt: null });
  await createClient().post('/auth/code', { email }).expect(204);
  const code = readEmailedCode(email);

  await createClient().post('/auth/verify', { email, code }).expect(200);

  expect(await server.app.get(UsersRepository).getUser(id)).toMatchObject({
    termsVersion: TERMS_VERSION,
    termsAcceptedAt: server.clock.now(),
  });
});

it('adds no no-break space to the style sheet', () => {
  const html = renderLegalPage('cover', SAMPLE_OPERATOR, 'fr');
  expect(/<style>.*<\/style>/s.exec(html)![0]).not.toContain('\u00A0');
});
