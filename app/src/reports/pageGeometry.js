// The measurements, in CSS pixels, that pagination and the stylesheet share.

// Print engines disagree on `mm` and `vh`, but all of them scale a block of this size to one A4 page.
export const PAGE = { widthPx: 800, heightPx: 1115, sidePaddingPx: 48, topPaddingPx: 42, bottomPaddingPx: 28 };

export const CONTENT_WIDTH_PX = PAGE.widthPx - 2 * PAGE.sidePaddingPx;
export const GAP_PX = 18;

export const HEIGHTS_PX = {
  runningHeader: 36,
  logo: 64,
  stageTiles: 46,
  minCoverPhoto: 220,
  sectionHeading: 24,
  signOffCard: 132,
  evidenceIntroduction: 76,
  evidenceTableHead: 28,
  verificationCard: 128,
};

/** `fontSizePx` is the preferred size. Text in a box with `maxHeightPx` is set smaller until it fits. */
export const TEXT_BOXES = {
  companyName: { widthPx: 208, fontSizePx: 22, maxHeightPx: 96 },
  companyDetails: { widthPx: 300, fontSizePx: 11, maxHeightPx: 130 },
  title: { widthPx: 660, fontSizePx: 34, maxHeightPx: 120 },
  columnFact: { widthPx: 150, fontSizePx: 14, maxHeightPx: 125 },
  stackedFact: { widthPx: 550, fontSizePx: 14, maxHeightPx: 66 },
  body: { widthPx: CONTENT_WIDTH_PX, fontSizePx: 14 },
  signerName: { widthPx: 380, fontSizePx: 16, maxHeightPx: 50 },
  caption: { widthPx: 310, fontSizePx: 13, maxHeightPx: 176 },
  sideCaption: { widthPx: 188, fontSizePx: 14, maxHeightPx: 270 },
  evidenceAuthor: { widthPx: 188, fontSizePx: 11 },
  verification: { widthPx: 540, fontSizePx: 13, maxHeightPx: 60 },
  runningTitle: { widthPx: 340, fontSizePx: 11, maxHeightPx: 32 },
  footer: { widthPx: 520, fontSizePx: 11, maxHeightPx: 64 },
};
