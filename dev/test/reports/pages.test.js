import sharp from 'sharp';
import { describe, expect, it } from 'vitest';
import { saveLogo } from '../../src/reports/reportActions.js';
import { findPixels, generatePdf, listFooterBaselines, rasterisePage } from './support/pdf.js';
import { setUpReports, SIGNATURE_STROKES } from './support/setUpReports.js';

const { createProjectWithPhotos } = setUpReports();

describe('the pages of a report', () => {
  it('orders photos by stage, then by time taken', async () => {
    const { device, projectId } = await createProjectWithPhotos({
      photos: [
        { stage: 'unassigned', caption: 'Caption D', capturedAtMs: 1000 },
        { stage: 'after', caption: 'Caption C', capturedAtMs: 2000 },
        { stage: 'before', caption: 'Caption B', capturedAtMs: 4000 },
        { stage: 'before', caption: 'Caption A', capturedAtMs: 3000 },
      ],
    });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.text.match(/(?<=Caption )\w/g)).toEqual(['A', 'B', 'C', 'D']);
  });

  it.each([
    ['two', [2, 2, 1]],
    ['four', [4, 1]],
  ])('fills the pages of the layout "%s" with %j photos', async (layout, expectedCounts) => {
    const { device, projectId } = await createProjectWithPhotos({ photos: Array(5).fill({}) });

    const pdf = await generatePdf(device, projectId, { layout, showEvidenceRecord: false });

    expect(pdf.pages.slice(1).map((page) => page.images.length)).toEqual(expectedCounts);
  });

  it('ends every page with the footer text, the date and its number', async () => {
    const { device, projectId } = await createProjectWithPhotos({ branding: { footer: 'Guaranteed for 12 months' } });

    const pdf = await generatePdf(device, projectId);

    const footerPattern = /Guaranteed for 12 months \d+ \w{3} \d{4} · (Page \d of \d)$/;
    expect(pdf.pages.map((page) => footerPattern.exec(page.text)?.[1])).toEqual([
      'Page 1 of 3',
      'Page 2 of 3',
      'Page 3 of 3',
    ]);
  });

  it('prints the logo on the first page only', async () => {
    const { device, projectId } = await createProjectWithPhotos();
    await saveLogo(
      device,
      await sharp({ create: { width: 300, height: 100, channels: 3, background: 'navy' } })
        .png()
        .toBuffer(),
    );

    const pdf = await generatePdf(device, projectId);

    expect(pdf.pages.map((page) => page.images.some((image) => image.widthPx === 300))).toEqual([true, false, false]);
  });

  it('names the company, customer, reference and author on the first page, above the summary', async () => {
    const { device, projectId } = await createProjectWithPhotos();

    const pdf = await generatePdf(device, projectId, { summary: 'All circuits tested.' });

    expect(pdf.pages[0].text).toMatch(
      /Acme Electrical.*Kitchen rewire.*J\. Sample.*P-0001.*Sam Taylor.*All circuits tested\./,
    );
  });

  it('sets the title of the PDF', async () => {
    const { device, projectId } = await createProjectWithPhotos();

    const pdf = await generatePdf(device, projectId, { title: 'Łazienka – completed works' });

    expect(pdf.title).toBe('Łazienka – completed works');
  });

  it('prints the job details but not the internal notes', async () => {
    const { device, projectId } = await createProjectWithPhotos({
      project: { jobDetails: 'Fit six sockets', notes: 'Key safe code 4471' },
    });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.text).toContain('Fit six sockets');
    expect(pdf.text).not.toContain('Key safe');
  });

  it('prints HTML in a caption as text', async () => {
    const caption = '</div><img src=x> <b>Tom & Co</b> <!--';
    const { device, projectId } = await createProjectWithPhotos({ photos: [{ caption }] });

    const pdf = await generatePdf(device, projectId);

    expect(pdf.pages[1].text).toContain(caption);
  });

  it('shows a pair side by side, with the earlier photo on the left', async () => {
    const { device, projectId, photoIds } = await createProjectWithPhotos();
    await device.capturePhoto(projectId, { stage: 'after', beforePhotoId: photoIds[0] });

    const pdf = await generatePdf(device, projectId, { layout: 'two', showPairs: true });

    const { textItems } = pdf.pages.find((page) => page.text.includes('Before and after'));
    const [before, after] = ['Photo 1', 'Photo 2'].map((label) => textItems.find(({ text }) => text === label));
    expect(after.y).toBe(before.y);
    expect(after.x).toBeGreaterThan(before.x);
  });
});

describe('customer sign-off', () => {
  async function generateSignedPdf() {
    const { device, projectId } = await createProjectWithPhotos();
    const signOff = {
      name: 'Jane Sample',
      strokes: SIGNATURE_STROKES,
      signedAt: '2027-06-08T10:42:00Z',
      tzOffsetMin: 60,
    };
    return { device, projectId, pdf: await generatePdf(device, projectId, { signOff }) };
  }

  it('prints the name, the time and the id of the report', async () => {
    const { pdf } = await generateSignedPdf();

    const shortId = `${pdf.reportId.slice(0, 4)}-${pdf.reportId.slice(4, 8)}`.toUpperCase();
    expect(pdf.text).toContain(
      `Jane Sample Signed 8 Jun 2027, 11:42:00 UTC+1 Signed for the work recorded in report ${shortId} only.`,
    );
  });

  it('draws the signature beside the name', async () => {
    const { pdf } = await generateSignedPdf();

    const name = pdf.pages[0].textItems.find(({ text }) => text === 'Jane Sample');
    const inkPixels = findPixels(await rasterisePage(pdf.bytes, { pageNumber: 1, scale: 1 }), ([red]) => red < 128);
    expect(inkPixels.filter(({ x, y }) => x < name.x - 10 && Math.abs(y - name.y) < 25).length).toBeGreaterThan(50);
  });

  it('does not carry over to the next version', async () => {
    const { device, projectId } = await generateSignedPdf();

    const nextPdf = await generatePdf(device, projectId);

    expect(nextPdf.text).not.toContain('Jane Sample');
  });
});

describe('the longest texts', () => {
  // No fixed text of a report contains the marker, so a clipped line lowers its count.
  const MARKER = '§';
  const countMarkers = (text) => text.split(MARKER).length - 1;

  it.each([
    ['prose', 'four', `The cable behind the units was damaged ${MARKER} and was replaced. `],
    ['one unbroken word of wide letters', 'four', `${'W'.repeat(19)}${MARKER}`],
    ['one unbroken word of wide letters', 'two', `${'W'.repeat(19)}${MARKER}`],
    ['short lines', 'four', `Socket ${MARKER} tested\n`],
    ['other scripts', 'four', `配电箱已更换 تم استبدال اللوحة Щит заменён वायरिंग மின்சாரம் 🔧 ${MARKER} `],
  ])('prints all of %s in the layout "%s"', async (_description, layout, unit) => {
    const fillText = (length) =>
      unit
        .repeat(length)
        .slice(0, length - 1)
        .toWellFormed() + MARKER;
    const [title, footer, caption, longText] = [120, 300, 500, 5000].map(fillText);
    const { device, projectId } = await createProjectWithPhotos({
      branding: { footer },
      project: { jobDetails: longText },
      photos: Array(4).fill({ caption }),
    });

    const pdf = await generatePdf(device, projectId, { layout, title, summary: longText });

    const expectedText = title + footer.repeat(pdf.pages.length) + caption.repeat(4) + longText.repeat(2);
    expect(countMarkers(pdf.text)).toBe(countMarkers(expectedText));
    expect(listFooterBaselines(pdf)).toHaveLength(1);
  });
});
