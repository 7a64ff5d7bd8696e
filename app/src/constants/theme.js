// The design tokens. Each colour key is also a Tailwind colour: `bg-card`, `text-ink`, `border-border`.
// A status colour has three tokens: `defect` for dots and bars, `defect-ink` for text, `defect-tint` behind that text.

function createStatusColours(names, [solid, ink, tint]) {
  const entries = names.flatMap((name) => [
    [name, solid],
    [`${name}-ink`, ink],
    [`${name}-tint`, tint],
  ]);
  return Object.fromEntries(entries);
}

const SHARED_COLOURS = {
  accent: '#F2C31B',
  'on-accent': '#1E1E1E',
  white: '#FFFFFF',
  black: '#000000',
  // Behind white text and icons that lie on a photo.
  scrim: '#141416B8',
  // A report is printed on white in both themes.
  paper: '#FFFFFF',
  'paper-ink': '#1E1E1E',
  'paper-secondary': '#565656',
};

export const COLOURS = {
  light: {
    ...SHARED_COLOURS,
    page: '#FFFFFF',
    fill: '#F4F4F4',
    card: '#FFFFFF',
    tile: '#F4F4F4',
    border: '#E0E0E0',
    ink: '#1E1E1E',
    secondary: '#565656',
    muted: '#6B6B6B',
    link: '#7A5B00',
    'accent-tint': '#FFF4C2',
    ...createStatusColours(['before', 'warning'], ['#F2C31B', '#7A5B00', '#FFF4C2']),
    ...createStatusColours(['defect', 'danger'], ['#DB4446', '#B92020', '#FDE7E7']),
    ...createStatusColours(['during', 'info'], ['#3B82F6', '#1D5FD0', '#E8F0FD']),
    ...createStatusColours(['after'], ['#A855F7', '#7E30C9', '#F3EAFC']),
    ...createStatusColours(['completed', 'success'], ['#34C759', '#17692D', '#E2F5E7']),
    ...createStatusColours(['unassigned', 'neutral'], ['#6B6B6B', '#565656', '#F4F4F4']),
  },
  dark: {
    ...SHARED_COLOURS,
    page: '#0A0A0A',
    fill: '#202020',
    card: '#1A1A1A',
    // Behind an icon or initials on a card, where `fill` would be too close to `card`.
    tile: '#303030',
    border: '#333333',
    ink: '#FFFFFF',
    secondary: '#C8C8C8',
    muted: '#A0A0A0',
    link: '#F2C31B',
    'accent-tint': '#3A2E0A',
    ...createStatusColours(['before', 'warning'], ['#F2C31B', '#F2C31B', '#3A2E0A']),
    ...createStatusColours(['defect', 'danger'], ['#DB4446', '#FF8A8C', '#3D1516']),
    ...createStatusColours(['during', 'info'], ['#3B82F6', '#7DBEFF', '#11294A']),
    ...createStatusColours(['after'], ['#A855F7', '#D49BFF', '#321848']),
    ...createStatusColours(['completed', 'success'], ['#34C759', '#5FD97F', '#10331A']),
    ...createStatusColours(['unassigned', 'neutral'], ['#A0A0A0', '#C8C8C8', '#202020']),
  },
};

// Android cannot select a weight within a font loaded at run time, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Alexandria_400Regular',
  semibold: 'Alexandria_600SemiBold',
  bold: 'Alexandria_700Bold',
  extrabold: 'Alexandria_800ExtraBold',
};

/** `[fontSize, lineHeight]` in points. */
export const FONT_SIZES = {
  'large-title': [30, 36],
  headline: [23, 29],
  title: [19, 27],
  header: [17, 22],
  'card-title': [16, 21],
  body: [15, 21],
  'row-title': [14.5, 20],
  small: [14, 21],
  meta: [13, 18],
  label: [12, 16],
};

export const RADII = { badge: 8, thumbnail: 10, tile: 12, input: 14, card: 16, sheet: 20 };

export const SHADOWS = {
  card: { boxShadow: '0 4px 12px rgba(0, 0, 0, 0.04)' },
  selected: { boxShadow: `0 0 0 1px ${SHARED_COLOURS.accent}` },
  floating: { boxShadow: '0 8px 30px rgba(0, 0, 0, 0.16)' },
  accent: { boxShadow: '0 6px 18px rgba(242, 195, 27, 0.35)' },
};

export const LAYOUT = {
  gutter: 18,
  tabletMinWidth: 768,
  formMaxWidth: 560,
  navigationPillHeight: 62,
  floatingButtonSize: 60,
};

/** The preset accent colours for a workspace's reports. */
export const ACCENT_SWATCHES = {
  yellow: SHARED_COLOURS.accent,
  orange: '#E8590C',
  red: '#C62828',
  blue: '#14508C',
  green: '#1B7A34',
  black: '#1E1E1E',
};
