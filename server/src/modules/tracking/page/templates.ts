import Handlebars from 'handlebars';

import { LOGO_SVG } from '../../../common/logo.js';
import { REFRESH_SCRIPT } from './refresh-script.js';
import { PAGE_STYLES } from './styles.js';

const handlebars = Handlebars.create();

handlebars.registerPartial('logo', LOGO_SVG);

handlebars.registerPartial(
  'parcelTile',
  `<div class="tile"><svg viewBox="0 0 24 24" aria-hidden="true">
    <path d="M12 2l9 5v10l-9 5-9-5V7zM3 7l9 5 9-5M12 12v10M7.5 4.5l9 5"/>
  </svg></div>`,
);

handlebars.registerPartial(
  'vehicleTile',
  `<div class="tile"><svg viewBox="0 0 24 24" aria-hidden="true">
    <path d="M1 3h15v13H1zM16 8h4l3 3v5h-7z"/>
    <circle cx="5.5" cy="18.5" r="2.5"/><circle cx="18.5" cy="18.5" r="2.5"/>
  </svg></div>`,
);

handlebars.registerPartial(
  'layout',
  `<!doctype html>
<html lang="{{locale}}">
  <head>
    <meta charset="utf-8">
    <meta name="viewport" content="width=device-width, initial-scale=1">
    <meta name="robots" content="noindex, nofollow">
    <title>{{texts.pageTitle}}</title>
    <link rel="icon" href="data:,">
    <style>${PAGE_STYLES}</style>
  </head>
  <body>
    <header class="row">
      {{> logo}}
      <span class="brand grow">Hayon</span>
      {{#with texts.otherLanguage}}<a href="?lang={{locale}}" lang="{{locale}}">{{name}}</a>{{/with}}
    </header>
    <main>{{> @partial-block}}</main>
    <footer>{{texts.tagline}}</footer>
  </body>
</html>`,
);

/** Handlebars escapes each value, so users' text stays text. */
export const renderDeliveryTemplate = handlebars.compile(`{{#> layout}}
  {{#with arrival}}
  <div role="status">
    <h1>{{heading}}</h1>
    <p class="muted">{{detail}}</p>
  </div>
  {{else}}
  <h1>{{heading}}</h1>
  {{/with}}
  {{#with code}}
  <section class="code" aria-labelledby="code-label">
    <h2 id="code-label">{{label}}</h2>
    <p class="digits">{{#each digits}}<span>{{this}}</span>{{/each}}</p>
    <p>{{hint}}</p>
  </section>
  {{/with}}
  <section class="card">
    <div class="row">
      {{#if item.photoUrl}}<img class="tile" src="{{item.photoUrl}}" alt="">{{else}}{{> parcelTile}}{{/if}}
      <div class="grow">
        <h2>{{item.title}}</h2>
        <p class="muted">{{item.measurements}}</p>
      </div>
    </div>
    <div class="row">
      {{> vehicleTile}}
      <div class="grow">
        <h2>{{driver.name}}</h2>
        <p class="muted">{{texts.driver}}{{#if driver.vehicle}} · {{driver.vehicle}}{{/if}}</p>
        {{#if driver.vehicleIdentity}}<p class="muted">{{driver.vehicleIdentity}}</p>{{/if}}
      </div>
    </div>
  </section>
  <section class="card">
    <div class="row">
      <h2 class="grow">{{texts.progress}}</h2>
      <a href="?lang={{locale}}">{{texts.refresh}}</a>
    </div>
    <ol>
      {{#each steps}}
      <li {{#if isDone}}class="done"{{/if}} {{#if isCurrent}}aria-current="step"{{/if}}>
        <strong>{{title}}</strong>
        {{#if detail}}<p class="muted">{{detail}}</p>{{/if}}
      </li>
      {{/each}}
    </ol>
  </section>
  <p class="muted centered">{{texts.privacy}}</p>
  <script>${REFRESH_SCRIPT}</script>
{{/layout}}`);

export const renderEndedTemplate = handlebars.compile(`{{#> layout}}
  <div class="ended">
    {{> parcelTile}}
    <h1>{{texts.ended.heading}}</h1>
    <p>{{texts.ended.message}}</p>
  </div>
{{/layout}}`);
