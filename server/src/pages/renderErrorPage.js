import { LIMITS } from '@workmark/domain';
import { html } from './html.js';
import { renderIcon, renderPage, renderWordmark } from './layout.js';

const TEXTS_BY_STATUS = {
  400: {
    title: 'This address is incomplete',
    message: 'Part of it may have been lost when it was copied. Check the file again to get a new result.',
  },
  404: {
    title: 'This link is no longer available',
    message: `A report link works for ${LIMITS.reportLinkLifetimeDays} days, unless it is withdrawn sooner. Please ask the company that sent it for a new one.`,
  },
  429: { title: 'Too many requests', message: 'Please wait a minute, then try again.' },
};
const DEFAULT_TEXTS = { title: 'Something went wrong on our side', message: 'Please try again in a few minutes.' };

export function renderErrorPage(basePath, statusCode) {
  const { title, message } = TEXTS_BY_STATUS[statusCode] ?? DEFAULT_TEXTS;
  return renderPage(
    { basePath, title },
    html`${renderWordmark(basePath)}
      <section class="card centred">
        ${renderIcon('clock', 'neutral')}
        <h1>${title}</h1>
        <p>${message}</p>
      </section>
      <p class="note centred">Already have the PDF? <a href="${basePath}/verify">Check that it is unchanged</a></p>`,
  );
}
