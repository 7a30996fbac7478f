import { createHash } from 'node:crypto';

const REFRESH_INTERVAL_MS = 30_000;

/** Replaces the content in place. A reload with no signal would replace the code with an error page. */
export const REFRESH_SCRIPT = `
async function refreshPage() {
  const response = await fetch(location.href);
  const page = new DOMParser().parseFromString(await response.text(), 'text/html');
  const nextContent = page.querySelector('main');
  const content = document.querySelector('main');
  if (nextContent && !nextContent.isEqualNode(content)) content.replaceWith(nextContent);
}
function refreshIfVisible() {
  if (!document.hidden) refreshPage().catch(() => {});
}
setInterval(refreshIfVisible, ${REFRESH_INTERVAL_MS});
document.addEventListener('visibilitychange', refreshIfVisible);
`;

/** The Content-Security-Policy source that admits this script and no other. */
export const REFRESH_SCRIPT_SOURCE = `'sha256-${createHash('sha256').update(REFRESH_SCRIPT).digest('base64')}'`;
