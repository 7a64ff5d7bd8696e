import { html } from './html.js';

const ICON_PATHS = {
  tick: 'M5 12.5l4.5 4.5L19 7.5',
  question: 'M8.5 9a3.5 3.5 0 1 1 5.2 3.1c-1.1.6-1.7 1.3-1.7 2.4M12 18.5v.1',
  clock: 'M12 7v5l3 2M21 12a9 9 0 1 1-18 0 9 9 0 0 1 18 0',
  file: 'M14 3H7a2 2 0 0 0-2 2v14a2 2 0 0 0 2 2h10a2 2 0 0 0 2-2V8zM14 3v5h5M9 14.5l2 2 4-4',
};

/** @param {'success' | 'warning' | 'neutral'} tone */
export function renderIcon(name, tone) {
  return html`<svg class="icon ${tone}" viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[name]}" /></svg>`;
}

export function renderWordmark(basePath) {
  return html`<p class="wordmark"><img src="${basePath}/assets/mark.svg" alt="" /> Workmark</p>`;
}

/** Returns the document as text. `basePath` is the path of PUBLIC_URL, without a trailing slash. */
export function renderPage({ basePath, title, isWide = false }, content) {
  const page = html`<!doctype html>
    <html lang="en-GB">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <meta name="robots" content="noindex, nofollow" />
        <title>${title}</title>
        <link rel="icon" href="${basePath}/assets/mark.svg" />
        <link rel="stylesheet" href="${basePath}/assets/pages.css" />
      </head>
      <body>
        <main class="${isWide && 'wide'}">${content}</main>
      </body>
    </html>`;
  return page.markup;
}
