import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { findPixels, generatePdf, rasterisePage } from './support/pdf.js';
import { setUpReports } from './support/setUpReports.js';

const { createProjectWithPhotos, writeJpeg } = setUpReports();

const RASTER_SCALE = 2;
const SIZES = { landscape: { width: 800, height: 600 }, portrait: { width: 600, height: 800 } };
// The centre of a blue dot, as fractions of the upright image.
const FEATURE = { x: 0.8, y: 0.2 };

const isBlue = ([red, green, blue]) => red < 70 && green < 70 && blue > 200;
const isRed = ([red, green, blue]) => red > 240 && green < 30 && blue < 30;

function drawScene({ width, height }) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#999"/>
    <circle cx="${FEATURE.x * width}" cy="${FEATURE.y * height}" r="50" fill="#00f"/>
  </svg>`;
  return sharp(Buffer.from(svg));
}

/** The bounds of the matching pixels within a placed `image`, as fractions of that image. */
function findBounds(raster, image, isMatch) {
  const points = findPixels(raster, isMatch)
    .map(({ x, y }) => ({
      x: (x / RASTER_SCALE - image.x) / image.width,
      y: (y / RASTER_SCALE - image.y) / image.height,
    }))
    .filter(({ x, y }) => x >= 0 && x <= 1 && y >= 0 && y <= 1);
  const [left, right] = [Math.min, Math.max].map((pick) => pick(...points.map(({ x }) => x)));
  const [top, bottom] = [Math.min, Math.max].map((pick) => pick(...points.map(({ y }) => y)));
  return { right, centre: { x: (left + right) / 2, y: (top + bottom) / 2 } };
}

function getDistance(point, otherPoint) {
  return Math.hypot(point.x - otherPoint.x, point.y - otherPoint.y);
}

describe('photos in the PDF', () => {
  it.each([
    ['landscape', 'two'],
    ['landscape', 'four'],
    ['portrait', 'two'],
    ['portrait', 'four'],
  ])('puts the head of an arrow on its feature, for a %s photo in the layout "%s"', async (orientation, layout) => {
    const imagePath = await writeJpeg(drawScene(SIZES[orientation]));
    const markup = [
      {
        type: 'arrow',
        colour: '#FF0000',
        points: [
          [200, 200],
          [800, 200],
        ],
      },
    ];
    const { device, projectId } = await createProjectWithPhotos({
      photos: [{ imagePath, markup }, { stage: 'after' }],
    });

    const pdf = await generatePdf(device, projectId, { layout });

    const raster = await rasterisePage(pdf.bytes, { pageNumber: 2, scale: RASTER_SCALE });
    const [image] = pdf.pages[1].images;
    const arrow = findBounds(raster, image, isRed);
    const arrowHead = { x: arrow.right, y: arrow.centre.y };
    expect(getDistance(arrowHead, findBounds(raster, image, isBlue).centre)).toBeLessThan(0.015);
  });

  it('prints each of the eight EXIF orientations upright', async () => {
    const expectedCentres = [
      [0.8, 0.2],
      [0.2, 0.2],
      [0.2, 0.8],
      [0.8, 0.8],
      [0.2, 0.8],
      [0.8, 0.8],
      [0.8, 0.2],
      [0.2, 0.2],
    ];
    const imagePaths = await Promise.all(
      expectedCentres.map((_, index) => writeJpeg(drawScene(SIZES.landscape).withMetadata({ orientation: index + 1 }))),
    );
    const { device, projectId } = await createProjectWithPhotos({
      photos: imagePaths.map((imagePath, index) => ({ imagePath, capturedAtMs: index })),
    });

    const pdf = await generatePdf(device, projectId, { layout: 'four' });

    const centresByPage = await Promise.all(
      [2, 3].map(async (pageNumber) => {
        const raster = await rasterisePage(pdf.bytes, { pageNumber, scale: RASTER_SCALE });
        return pdf.pages[pageNumber - 1].images.map((image) => findBounds(raster, image, isBlue).centre);
      }),
    );
    expect(centresByPage.flat()).toEqual(
      expectedCentres.map(([x, y]) => ({ x: expect.closeTo(x, 1), y: expect.closeTo(y, 1) })),
    );
  });

  it('keeps a panorama whole and in proportion', async () => {
    const imagePath = await writeJpeg(drawScene({ width: 1200, height: 300 }));
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ imagePath }, { stage: 'after' }] });

    const pdf = await generatePdf(device, projectId, { layout: 'four' });

    const {
      images: [image],
      width: pageWidth,
    } = pdf.pages[1];
    expect(image.width / image.height).toBeCloseTo(4, 1);
    expect(image.x + image.width).toBeLessThan(pageWidth / 2);
  });
});
