// The records that several scenario files show.
import { randomUUID } from 'node:crypto';
import { buildReportFields } from '@workmark/domain/test/factories.js';
import { getScenePath } from '../../dev/src/scenes/renderScenes.js';

/** Returns one photo for each scene name in `scenesByStage`. */
export async function buildPhotos(scenesByStage) {
  const photos = [];
  for (const [stage, scenes] of Object.entries(scenesByStage)) {
    for (const scene of scenes) photos.push({ stage, imagePath: await getScenePath(scene) });
  }
  return photos;
}

export const BRANDING = {
  accentColour: '#14508C',
  address: 'Unit 4, Canal Road, Leeds LS12 2AA',
  phone: '0113 496 0123',
  email: 'office@acme.example',
  footer: 'All work guaranteed for 12 months',
};

export const LETTINGS_CUSTOMER = {
  name: 'Northgate Lettings',
  contactName: 'Dana Hughes',
  phone: '0113 496 0456',
  email: 'repairs@northgate.example',
  notes: 'Collect keys from the office before 9. Needs a report with every invoice.',
};

export const KITCHEN_PROJECT = {
  title: 'Kitchen rewire',
  reference: 'P-0042',
  jobDetails: 'Replace kitchen ring and lighting circuits. Fit six double sockets and a cooker isolator.',
  notes: 'Key safe by the side gate. Dog in the garden.',
  photos: [
    ...(await buildPhotos({ before: ['consumer-unit-before', 'boiler-before', 'cracked-wall-before'] })),
    {
      stage: 'defect',
      caption: 'Scorched socket behind the kettle',
      imagePath: await getScenePath('kitchen-socket-before'),
    },
    { stage: 'defect', includeInReport: false, imagePath: await getScenePath('sink-trap-before') },
    ...(await buildPhotos({ during: ['cracked-wall-after', 'consumer-unit-after', 'kitchen-socket-after'] })),
  ],
};

export const LETTINGS_PROJECTS = [
  {
    title: 'Annual safety check',
    reference: 'P-0036',
    customer: LETTINGS_CUSTOMER,
    site: { line1: '27 Victoria Terrace', town: 'Leeds', postcode: 'LS6 1DL' },
    photos: await buildPhotos({ completed: ['boiler-after'] }),
  },
  {
    title: 'Leak above flat 2',
    reference: 'P-0041',
    customer: LETTINGS_CUSTOMER,
    site: { line1: '8 Canal Wharf', line2: 'Flat 2', town: 'Leeds', postcode: 'LS11 5PS' },
    photos: await buildPhotos({ before: ['sink-trap-before', 'cracked-wall-before'], defect: ['sink-trap-before'] }),
  },
];

export const OTHER_PROJECTS = [
  { title: 'Garage sockets', reference: 'P-0021', archivedAt: '2026-11-02T09:00:00Z' },
  {
    title: 'Shower room refit',
    reference: 'P-0038',
    customer: { name: 'Oakfield House', contactName: 'Mrs Aldridge' },
    site: { line1: '2 Grove Road', town: 'Ilkley', postcode: 'LS29 9PF' },
  },
  {
    title: 'Shop board upgrade',
    reference: 'P-0039',
    customer: { name: 'Mill Lane Bakery', phone: '01632 960 118' },
    site: { line1: '5 Kirkgate', town: 'Otley', postcode: 'LS21 3HJ' },
    photos: await buildPhotos({
      before: ['consumer-unit-before'],
      during: ['cracked-wall-after'],
      after: ['kitchen-socket-after'],
      completed: ['consumer-unit-after'],
    }),
  },
];

export const ALL_PROJECTS = [LETTINGS_PROJECTS[0], ...OTHER_PROJECTS, LETTINGS_PROJECTS[1], KITCHEN_PROJECT];

export const LONG_TEXT_PROJECT = {
  title: 'Full rewire of the ground floor, loft conversion and detached garage, with a new three-phase supply',
  reference: 'WO-2027-HARROGATE-COUNCIL-000184/B',
  customer: {
    name: 'The Harrogate and Knaresborough Residential Property Management Company',
    contactName: 'Bartholomew Featherstonehaugh-Cholmondeley',
    email: 'planned.maintenance.department@harrogate-and-knaresborough.example',
  },
  site: { line1: 'The Old Coach House, 148 Upper Wetherby Road', town: 'Sutton-under-Whitestonecliffe' },
  photos: await buildPhotos({ before: ['consumer-unit-before', 'kitchen-socket-before'] }),
};

export function addReport(owner, { id: projectId, title, photos }) {
  const fields = buildReportFields({ projectId, title, photoIds: photos.map(({ id }) => id) });
  return owner.pushMutations([{ type: 'report.create', recordId: randomUUID(), fields }]);
}

export const LONG_COMPANY_NAME = 'Harrogate and District Electrical, Heating and Renewables Contractors Limited';
