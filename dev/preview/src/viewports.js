/** Screen sizes in points, for the panel's frame and the browser tests. */
export const VIEWPORTS = {
  phone: { width: 390, height: 844 },
  narrow: { width: 320, height: 640 },
  tablet: { width: 1180, height: 820 },
};
