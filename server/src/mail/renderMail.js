// The layout of every e-mail. Tables and inline styles, because mail clients support little else.
import escapeHtml from 'escape-html';

const FONT_FAMILY = "Alexandria, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif";
const COLOURS = {
  page: '#F4F4F4',
  card: '#FFFFFF',
  border: '#E0E0E0',
  text: '#1E1E1E',
  secondary: '#565656',
  accent: '#F2C31B',
  accentTint: '#FFF4C2',
};

/**
 * Returns `{ text, html }`. Every value is plain text.
 *
 * @param {{ heading: string, introduction: string, code?: string, steps?: string[], note: string, footer: string }} content
 */
export function renderMail(content) {
  return { text: renderText(content), html: renderHtml(content) };
}

function renderText({ heading, introduction, code, steps, note, footer }) {
  const stepList = steps?.map((step, index) => `${index + 1}. ${step}`).join('\n');
  return `${[heading, introduction, code, stepList, note, footer].filter(Boolean).join('\n\n')}\n`;
}

function renderHtml({ heading, introduction, code, steps, note, footer }) {
  return `<!doctype html>
<html lang="en-GB">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>${escapeHtml(heading)}</title>
</head>
<body style="margin:0;padding:24px 12px;background:${COLOURS.page}">
  <table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0"
    style="max-width:520px;table-layout:fixed;overflow-wrap:break-word;font:16px/1.5 ${FONT_FAMILY};color:${COLOURS.text}">
    <tr>
      <td style="padding:18px 28px;border-radius:16px 16px 0 0;background:${COLOURS.accent};font-size:20px;font-weight:700">
        Workmark
      </td>
    </tr>
    <tr>
      <td style="padding:28px;border-radius:0 0 16px 16px;background:${COLOURS.card}">
        <h1 style="margin:0 0 12px;font-size:24px;line-height:1.25">${escapeHtml(heading)}</h1>
        <p style="margin:0 0 20px">${escapeHtml(introduction)}</p>
        ${code ? renderCode(code) : ''}
        ${steps ? renderSteps(steps) : ''}
        <p style="margin:20px 0 24px">${escapeHtml(note)}</p>
        <p style="margin:0;padding-top:20px;border-top:1px solid ${COLOURS.border};font-size:14px;color:${COLOURS.secondary}">
          ${escapeHtml(footer)}
        </p>
      </td>
    </tr>
  </table>
</body>
</html>`;
}

function renderCode(code) {
  return `<p style="margin:0;padding:16px 0;border-radius:12px;background:${COLOURS.accentTint};font-size:34px;
    font-weight:700;letter-spacing:8px;text-align:center">${escapeHtml(code)}</p>`;
}

function renderSteps(steps) {
  const items = steps.map((step) => `<li style="margin:4px 0">${escapeHtml(step)}</li>`).join('');
  return `<ol style="margin:0;padding:14px 20px 14px 40px;border-radius:12px;background:${COLOURS.accentTint}">${items}</ol>`;
}
