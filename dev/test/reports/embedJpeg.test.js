import { embedJpeg } from '@workmark/app/src/services/reports/embedJpeg.js';
import { PDFDocument, PDFName } from 'pdf-lib';
import sharp from 'sharp';
import { describe, expect, it } from 'vitest';

function createImage() {
  return sharp({ create: { width: 8, height: 8, channels: 3, background: '#c00' } }).jpeg();
}

async function getEmbeddedColourSpace(jpeg) {
  const pdf = await PDFDocument.create();
  const image = await embedJpeg(pdf, new Uint8Array(jpeg));
  return pdf.context.lookup(image.ref).dict.lookup(PDFName.of('ColorSpace'));
}

describe('embedJpeg', () => {
  it('embeds the ICC profile of a Display P3 photo', async () => {
    const jpeg = await createImage().withIccProfile('p3').toBuffer();

    const colourSpace = await getEmbeddedColourSpace(jpeg);

    const { icc } = await sharp(jpeg).metadata();
    expect(colourSpace.lookup(0)).toBe(PDFName.of('ICCBased'));
    expect(colourSpace.lookup(1).getContents()).toEqual(new Uint8Array(icc));
  });

  it('uses DeviceRGB for a photo without a profile', async () => {
    expect(await getEmbeddedColourSpace(await createImage().toBuffer())).toBe(PDFName.of('DeviceRGB'));
  });
});
