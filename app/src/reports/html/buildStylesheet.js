// Printing starts without waiting for web fonts, so only system fonts are named. Both phones hold one of them.
import { STAGES } from '@workmark/domain';
import { COLOURS } from '../../constants/theme.js';
import { getAccentColours } from '../accentColours.js';
import { GAP_PX, HEIGHTS_PX, PAGE, TEXT_BOXES } from '../pageGeometry.js';
import { LINE_HEIGHT } from '../textBudget.js';

const { ink, secondary, muted, fill, border } = COLOURS.light;

const STAGE_RULES = STAGES.map(
  (stage) =>
    `.stage-${stage} { color: ${COLOURS.light[`${stage}-ink`]}; background: ${COLOURS.light[`${stage}-tint`]}; }`,
).join('\n');

const PAGE_RULES = `
@page { margin: 0; }
* { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
body {
  color: ${ink}; font: 13px/${LINE_HEIGHT} "Helvetica Neue", Roboto, Arial, sans-serif;
  font-variant-ligatures: no-common-ligatures; overflow-wrap: anywhere; -webkit-text-size-adjust: none;
}
.page {
  display: flex; flex-direction: column; gap: ${GAP_PX}px; overflow: hidden;
  width: ${PAGE.widthPx}px; height: ${PAGE.heightPx}px;
  padding: ${PAGE.topPaddingPx}px ${PAGE.sidePaddingPx}px ${PAGE.bottomPaddingPx}px;
}
.page + .page { break-before: page; }
.page > * { flex: none; }
header {
  display: flex; align-items: flex-end; justify-content: space-between; gap: 16px;
  height: ${HEIGHTS_PX.runningHeader}px; padding-bottom: 8px; border-bottom: 2px solid var(--accent-rule);
}
h2 { flex: none; font-size: 17px; line-height: 20px; }
.running-title { max-width: ${TEXT_BOXES.runningTitle.widthPx}px; color: ${secondary}; font-size: 11px; text-align: right; }
footer {
  display: flex; justify-content: space-between; margin-top: auto; padding-top: 11px;
  border-top: 1px solid ${border}; color: ${secondary}; font-size: 11px; white-space: nowrap;
}
.footer-text { width: ${TEXT_BOXES.footer.widthPx}px; }
.text { white-space: pre-line; }
.label { color: ${muted}; font-size: 11px; font-weight: 700; letter-spacing: 0.6px; text-transform: uppercase; }
.meta { color: ${secondary}; font-size: 11px; }
.frame { position: relative; overflow: hidden; background: ${fill}; }
.contained { position: absolute; top: 0; left: 0; width: 100%; height: 100%; }
`;

const OPENING_RULES = `
.letterhead {
  display: flex; align-items: center; gap: 16px; box-sizing: content-box;
  min-height: ${HEIGHTS_PX.logo}px; padding-bottom: 20px; border-bottom: 4px solid var(--accent-rule);
}
.logo { flex: none; max-width: 160px; height: ${HEIGHTS_PX.logo}px; object-fit: contain; }
.company-name { flex: 1; font-weight: 700; line-height: 1.2; text-align: left; }
.company-details { max-width: ${TEXT_BOXES.companyDetails.widthPx}px; color: ${secondary}; text-align: right; }
.title-block { padding-top: 12px; }
.accent { margin-bottom: 4px; color: var(--accent-text); }
.title { font-weight: 700; letter-spacing: -0.015em; line-height: 1.2; }
.facts { display: grid; grid-auto-flow: column; gap: 6px 20px; padding: 18px; border-radius: 10px; background: ${fill}; }
.fact .label { height: 20px; }
.fact-value { text-align: left; }
.stacked { grid-auto-flow: row; }
.stacked .fact { display: grid; grid-template-columns: 1fr ${TEXT_BOXES.stackedFact.widthPx}px; align-items: baseline; }
.cover-photos { display: flex; flex: 1; gap: 6px; overflow: hidden; border-radius: 10px; }
.cover-photos .frame { flex: 1; }
.full-width { position: absolute; top: 50%; left: 50%; width: 102%; transform: translate(-50%, -50%); }
.stage-tiles { display: flex; gap: 10px; }
.stage-tile {
  flex: 1; height: ${HEIGHTS_PX.stageTiles}px; padding: 7px 12px; border-radius: 10px; white-space: nowrap;
}
.stage-tile b { margin-right: 2px; font-size: 21px; }
h3 { height: ${HEIGHTS_PX.sectionHeading}px; padding-top: 3px; }
.body { font-size: ${TEXT_BOXES.body.fontSizePx}px; unicode-bidi: plaintext; }
.sign-off {
  display: flex; align-items: center; gap: 24px; height: ${HEIGHTS_PX.signOffCard}px; padding: 0 18px;
  border: 1px solid ${border}; border-radius: 10px;
}
.sign-off svg {
  flex: none; width: 240px; height: 108px; padding-right: 23px; border-right: 1px solid ${border};
  fill: none; stroke: ${ink}; stroke-linecap: round; stroke-linejoin: round;
}
.signer-name { font-weight: 700; text-align: left; }
.sign-off .meta { margin-top: 6px; }
`;

const PHOTO_RULES = `
.photo-rows { display: flex; flex: 1; flex-direction: column; gap: ${GAP_PX}px; min-height: 0; }
.photo-row { display: grid; flex: 0 0 calc(50% - ${GAP_PX / 2}px); min-height: 0; }
.photo-row > * { border: 1px solid ${border}; }
.details { display: flex; flex-direction: column; gap: 4px; padding: 11px 14px; }
.two-columns { grid-template: minmax(0, 1fr) auto / 1fr 1fr; grid-auto-flow: column; column-gap: ${GAP_PX}px; }
.two-columns .frame { border-bottom: 0; border-radius: 10px 10px 0 0; }
.two-columns .details { border-top: 0; border-radius: 0 0 10px 10px; }
.one-column { grid-template: minmax(0, 1fr) / 1fr ${TEXT_BOXES.sideCaption.widthPx + 34}px; }
.one-column .frame { border-right: 0; border-radius: 10px 0 0 10px; }
.one-column .details { gap: 10px; padding: 16px; border-left: 0; border-radius: 0 10px 10px 0; }
.photo-heading { display: flex; align-items: center; justify-content: space-between; }
.badge { padding: 3px 8px; border-radius: 7px; font-size: 11px; font-weight: 700; }
.placeholder {
  position: absolute; top: 0; left: 0; width: 100%; height: 100%;
  display: flex; flex-direction: column; align-items: center; justify-content: center; gap: 6px; color: ${secondary};
}
.placeholder svg { width: 40px; height: 40px; fill: none; stroke: ${muted}; stroke-linejoin: round; }
`;

const EVIDENCE_RULES = `
table { width: 100%; border-collapse: collapse; table-layout: fixed; font-size: ${TEXT_BOXES.evidenceAuthor.fontSizePx}px; }
th, td { border-bottom: 1px solid ${border}; text-align: left; vertical-align: top; white-space: nowrap; }
th { height: ${HEIGHTS_PX.evidenceTableHead}px; padding: 4px 0; }
td { padding: 7px 0; }
.number-column { width: 34px; }
.time-column { width: 128px; }
.hash-column { width: 216px; }
.author { padding-right: 10px; white-space: normal; }
.hash { font-family: Menlo, "DejaVu Sans Mono", monospace; }
.verification {
  display: flex; align-items: center; gap: 20px; height: ${HEIGHTS_PX.verificationCard}px; padding: 0 16px;
  border-radius: 10px; background: ${fill};
}
.verification svg { flex: none; width: 96px; height: 96px; border-radius: 6px; }
.verification a { color: ${ink}; font-weight: 700; }
`;

export function buildStylesheet(accentColour) {
  const accent = getAccentColours(accentColour);
  const accentRule = `:root { --accent-rule: ${accent.rule}; --accent-text: ${accent.text}; }`;
  return [accentRule, PAGE_RULES, OPENING_RULES, PHOTO_RULES, EVIDENCE_RULES, STAGE_RULES].join('\n');
}
