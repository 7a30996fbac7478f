import Handlebars from 'handlebars';

import { LOGO_SVG } from '../../common/logo.js';

const STYLES = `
:root {
  color-scheme: light dark;
  --page: #F9FAFB; --card: #FFFFFF; --text: #111827; --muted: #4B5563; --border: #E5E7EB; --accent: #1E40AF;
}
@media (prefers-color-scheme: dark) {
  :root { --page: #111827; --card: #1F2937; --text: #F9FAFB; --muted: #B0B7C3; --border: #374151; --accent: #93C5FD; }
}
* { box-sizing: border-box; margin: 0; }
body {
  max-width: 680px; margin: auto; padding: 12px 16px 32px; background: var(--page); color: var(--text);
  font: 1rem/1.5 Inter, -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere;
}
header { display: flex; align-items: center; gap: 12px; margin-bottom: 16px; }
header strong { flex: 1; font-size: 1.25rem; }
main, section, ul { display: grid; gap: 12px; }
section, nav { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
h1 { font-size: 1.75rem; line-height: 1.2; letter-spacing: -0.02em; }
h2 { font-size: 1.125rem; font-weight: 600; }
ul { gap: 8px; padding-left: 20px; }
li::marker, a { color: var(--accent); }
a { display: block; padding: 10px 0; font-weight: 600; text-decoration: none; }
a[aria-current] { color: var(--text); }
nav { margin-top: 24px; padding-block: 4px; }
nav a + a { border-top: 1px solid var(--border); }
.muted { color: var(--muted); }
`;

export const renderLegalTemplate = Handlebars.compile(`<!doctype html>
<html lang="{{locale}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <title>{{title}} · Hayon</title>
    <link rel="icon" href="data:,">
    <style>${STYLES}</style>
  </head>
  <body>
    <header>
      ${LOGO_SVG}
      <strong>Hayon</strong>
      {{#with otherLanguage}}<a href="?lang={{locale}}" lang="{{locale}}">{{name}}</a>{{/with}}
    </header>
    <main>
      <h1>{{title}}</h1>
      <p class="muted">{{introduction}}</p>
      {{#each sections}}
      <section {{#if id}}id="{{id}}"{{/if}}>
        <h2>{{heading}}</h2>
        {{#if items}}<ul>{{#each items}}<li>{{this}}</li>{{/each}}</ul>{{/if}}
        {{#each paragraphs}}<p>{{this}}</p>{{/each}}
      </section>
      {{/each}}
      <small class="muted">Version {{version}}</small>
    </main>
    <nav>
      {{#each links}}<a href="{{url}}" {{#if isCurrent}}aria-current="page"{{/if}}>{{title}}</a>{{/each}}
    </nav>
  </body>
</html>`);
