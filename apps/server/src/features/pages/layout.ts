import { pagePaths } from '@hereabouts/contract';
import { LOGO, toSvg } from './logo';

const LOGO_URL = `data:image/svg+xml,${encodeURIComponent(toSvg(LOGO))}`;

const STYLES = `
  :root { color-scheme: light dark; --page: #f0f0f0; --surface: #fff; --outline: #d4d5d9;
    --text: #111114; --muted: #5b5d63; --accent: #6d28d9; --fill: #6d28d9; }
  @media (prefers-color-scheme: dark) {
    :root { --page: #111114; --surface: #191b1e; --outline: #3a3c40;
      --text: #f0f0f0; --muted: #a1a3a8; --accent: #a78bfa; --fill: #7c3aed; }
  }
  * { box-sizing: border-box; margin: 0; }
  body { display: flex; flex-direction: column; gap: 24px; min-height: 100dvh; max-width: 40rem;
    margin: auto; padding: 20px 16px 8px; background: var(--page); color: var(--text);
    font: 1rem/1.5 Lexend, ui-rounded, system-ui, sans-serif; overflow-wrap: anywhere; }
  header { display: flex; align-items: center; gap: 12px; font-size: 1.125rem; font-weight: 700; }
  header img { width: 40px; }
  main { flex: 1; display: flex; flex-direction: column; gap: 12px; }
  h1 { font-size: 1.875rem; line-height: 1.2; font-weight: 800; }
  h1 + p { margin: -4px 0 8px; }
  h2 { font-size: 1.125rem; line-height: 1.35; }
  p, ul { color: var(--muted); }
  ul { padding-left: 20px; }
  li + li { margin-top: 4px; }
  b { color: var(--text); font-weight: 600; }
  a { color: var(--accent); }
  section { display: grid; gap: 8px; padding: 16px; border: 1px solid var(--outline);
    border-radius: 18px; background: var(--surface); }
  .button { padding: 14px 20px; border-radius: 14px; background: var(--fill); color: #fff;
    font-weight: 600; text-align: center; text-decoration: none; }
  .button:active { opacity: 0.75; }
  nav { display: flex; justify-content: center; }
  nav a { padding: 13px 12px; color: var(--muted); font-size: 0.8125rem; }
  .poster { max-width: 24rem; text-align: center; }
  .poster header { flex: 1; flex-direction: column; justify-content: end; }
  .poster header img { width: 112px; filter: drop-shadow(0 12px 40px #8b5cf680); }`;

interface Page {
  title: string;
  lead: string;
  content: string;
  look?: 'article' | 'poster';
}

/** Every field is HTML, so nothing that a member wrote may go into one. */
export function renderPage({ title, lead, content, look = 'article' }: Page): string {
  return `<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8">
        <meta name="viewport" content="width=device-width, initial-scale=1">
        <meta name="description" content="${lead}">
        <title>${title} · Hereabouts</title>
        <link rel="icon" href="${LOGO_URL}">
        <style>${STYLES}</style>
      </head>
      <body class="${look}">
        <header><img src="${LOGO_URL}" alt="">Hereabouts</header>
        <main><h1>${title}</h1><p>${lead}</p>${content}</main>
        <nav>
          <a href="${pagePaths.terms}">Terms</a>
          <a href="${pagePaths.privacy}">Privacy</a>
          <a href="${pagePaths.support}">Support</a>
        </nav>
      </body>
    </html>`;
}
