/** The app's design tokens, in the sender's green. */
export const PAGE_STYLES = `
:root {
  color-scheme: light dark;
  --page: #F9FAFB; --card: #FFFFFF; --text: #111827; --muted: #4B5563;
  --border: #E5E7EB; --accent: #047857; --tint: #D1FAE5;
}
@media (prefers-color-scheme: dark) {
  :root {
    --page: #111827; --card: #1F2937; --text: #F9FAFB; --muted: #B0B7C3;
    --border: #374151; --accent: #6EE7B7; --tint: #064E3B;
  }
}
* { box-sizing: border-box; margin: 0; padding: 0; }
body {
  display: flex; flex-direction: column; gap: 12px; max-width: 480px; min-height: 100dvh;
  margin: auto; padding: 12px 16px 24px; background: var(--page); color: var(--text);
  font: 1rem/1.4 Inter, -apple-system, Roboto, Arial, sans-serif; overflow-wrap: anywhere;
}
main { display: flex; flex: 1; flex-direction: column; gap: 12px; }
footer { color: var(--muted); font-size: 0.75rem; text-align: center; }
h1 { margin-bottom: 4px; font-size: 1.5rem; line-height: 1.25; letter-spacing: -0.02em; }
h2, strong { font-size: 1rem; font-weight: 600; }
a { padding: 12px 0 12px 12px; color: var(--accent); font-size: 0.875rem; font-weight: 600; line-height: 20px; }
.row { display: flex; align-items: center; gap: 12px; }
.grow { flex: 1; min-width: 0; }
.brand { font-size: 1.25rem; font-weight: 700; }
.muted { color: var(--muted); font-size: 0.875rem; }
.centered { text-align: center; text-wrap: balance; }
.card { padding: 16px; border: 1px solid var(--border); border-radius: 16px; background: var(--card); }
.card > .row + .row { margin-top: 12px; padding-top: 12px; border-top: 1px solid var(--border); }
.card a { margin: -12px 0; }
.tile {
  display: grid; flex: none; place-items: center; width: 64px; height: 64px;
  border-radius: 12px; background: var(--tint); color: var(--accent); object-fit: cover;
}
.tile svg {
  width: 44%; fill: none; stroke: currentColor; stroke-width: 2;
  stroke-linecap: round; stroke-linejoin: round;
}
.code {
  padding: 20px; border-radius: 16px; background: #065F46; color: #FFFFFF;
  font-size: 0.875rem; text-align: center;
}
.digits { display: flex; justify-content: center; gap: 8px; margin: 12px 0; }
.digits span {
  flex: 0 1 56px; padding: 10px 0; border-radius: 12px; background: #FFFFFF; color: #064E3B;
  font-size: 2rem; font-weight: 700;
}
ol { margin-top: 12px; list-style: none; }
li { position: relative; padding: 0 0 16px 32px; }
li:last-child { padding-bottom: 0; }
li::before, li::after { content: ""; position: absolute; box-sizing: border-box; }
li:not(:last-child)::before { top: 20px; bottom: -2px; left: 8px; width: 2px; background: var(--border); }
li::after { top: 2px; left: 0; width: 18px; height: 18px; border: 2px solid var(--muted); border-radius: 50%; }
li.done:not(:last-child)::before, li.done::after { border-color: var(--accent); background: var(--accent); }
li[aria-current]::after { border: 5px solid var(--accent); }
.ended { display: grid; gap: 8px; margin: auto 16px; text-align: center; }
.ended .tile { width: 96px; height: 96px; margin: 0 auto 16px; border-radius: 50%; }
.ended p { color: var(--muted); }
`;
