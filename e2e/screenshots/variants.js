import { VIEWPORTS } from '../../dev/preview/src/viewports.js';

export const VARIANTS = {
  phone: { viewport: VIEWPORTS.phone, suffix: 'phone', colorSchemes: ['light', 'dark'] },
  tablet: { viewport: VIEWPORTS.tablet, suffix: 'tablet', colorSchemes: ['light', 'dark'] },
  portrait: {
    viewport: { width: VIEWPORTS.tablet.height, height: VIEWPORTS.tablet.width },
    suffix: 'portrait-tablet',
    colorSchemes: ['light'],
  },
  narrow: { viewport: VIEWPORTS.narrow, suffix: 'narrow-phone', colorSchemes: ['light'] },
  largeText: { viewport: VIEWPORTS.phone, suffix: 'large-text-phone', colorSchemes: ['light'], textScale: 1.3 },
};

export const ALL_VARIANTS = Object.keys(VARIANTS);
