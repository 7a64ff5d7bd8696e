import { formatCount, formatMegabytes, formatUtcDate } from './format.js';
import { html } from './html.js';
import { renderPage, renderWordmark } from './layout.js';

export function renderLinkPage(basePath, token, { link, report, workspace, hasLogo }) {
  const linkPath = `${basePath}/r/${token}`;
  const reportDetails = [
    formatCount(report.photoIds.length, 'photo'),
    report.pageCount && formatCount(report.pageCount, 'page'),
    report.pdfByteCount && formatMegabytes(report.pdfByteCount),
  ];

  // The accent colour is an SVG attribute, because the content security policy forbids inline styles.
  return renderPage(
    { basePath, title: `Report from ${workspace.name}`, isWide: true },
    html`<section class="card">
        <header class="company">
          ${hasLogo && html`<img src="${linkPath}/logo" alt="" />`}
          <div>
            <strong>${workspace.name}</strong>
            <span class="note">${joinDetails([workspace.phone, workspace.email, workspace.website])}</span>
          </div>
        </header>
        <svg class="rule" aria-hidden="true"><rect width="100%" height="100%" fill="${workspace.accentColour}" /></svg>
        <p class="label">Photo report · ${formatUtcDate(report.generatedAt)}</p>
        <h1>${report.title}</h1>
        <p>${joinDetails(reportDetails)}</p>
        <div class="actions">
          <a class="button" href="${linkPath}/pdf" download>Download PDF</a>
          <a class="button primary" href="${linkPath}/pdf">View report</a>
        </div>
        <p class="note">This link works until ${formatUtcDate(link.expiresAt)}. Download the PDF to keep it.</p>
      </section>
      <object data="${linkPath}/pdf#navpanes=0" type="application/pdf" title="${report.title}"></object>
      <footer>
        ${renderWordmark(basePath)}
        <a href="${basePath}/verify">Check a report</a>
      </footer>`,
  );
}

function joinDetails(details) {
  return details.filter(Boolean).join(' · ');
}
