// The demo company's content. Its phone numbers are in the ranges that Ofcom reserves for fiction.
export const COMPANY_NAME = 'Hartley Property Services';

export const BRANDING = {
  accentColour: '#0F5F5C',
  address: 'Unit 4, Canal Road, Leeds LS12 2AA',
  phone: '0113 496 0482',
  email: 'office@hartley.example',
  website: 'hartley.example',
  regNumber: '01234567',
  footer: 'Hartley Property Services Ltd · Registered in England 01234567 · All work guaranteed for 12 months',
};

export const LOGO_SVG = `<svg xmlns="http://www.w3.org/2000/svg" width="512" height="512" viewBox="0 0 64 64">
  <rect width="64" height="64" rx="14" fill="${BRANDING.accentColour}"/>
  <g fill="none" stroke-width="5.5" stroke-linecap="round" stroke-linejoin="round">
    <path d="M13 27 32 12l19 15" stroke="#F4B942"/>
    <path d="M23 31v20M41 31v20M23 41h18" stroke="#fff"/>
  </g>
</svg>`;

const CUSTOMERS = {
  bennett: {
    name: 'Claire Bennett',
    phone: '07700 900214',
    email: 'claire@bennett.example',
    notes: 'Works from home on Tuesdays and Fridays.',
  },
  northgate: {
    name: 'Northgate Lettings',
    contactName: 'Daniel Marsh',
    phone: '0113 496 0731',
    email: 'repairs@northgate.example',
    notes: 'Needs before and after photos with every invoice.',
  },
  surgery: {
    name: 'Wharfe Valley Dental',
    contactName: 'Aisha Rahman',
    phone: '0113 496 0958',
    email: 'manager@wharfevalley.example',
  },
};

const SITES = {
  millLane: { line1: '14 Mill Lane', town: 'Harrogate', postcode: 'HG1 2AB', lat: 53.99212, lng: -1.54181 },
  albionCourt: {
    line1: 'Flat 3, Albion Court',
    line2: 'Headingley',
    town: 'Leeds',
    postcode: 'LS6 3AA',
    lat: 53.81963,
    lng: -1.57712,
  },
  victoriaTerrace: { line1: '27 Victoria Terrace', town: 'Pudsey', postcode: 'LS28 7AA', lat: 53.79548, lng: -1.66134 },
  bridgeStreet: { line1: '8 Bridge Street', town: 'Otley', postcode: 'LS21 1AA', lat: 53.90712, lng: -1.69425 },
};

const MARKUP_COLOUR = '#FF3B30';

/** Oldest first. An `after` photo is paired with the photo that precedes it. */
export const PROJECTS = [
  {
    fields: { title: 'Storm damage to roof', jobDetails: 'Replace missing and broken tiles on the rear slope.' },
    customer: CUSTOMERS.northgate,
    site: SITES.victoriaTerrace,
    ageDays: 26,
    isArchived: true,
    photos: [
      {
        scene: 'roof-tiles-before',
        stage: 'defect',
        caption: 'Six tiles lost on the rear slope. Battens and felt are sound.',
      },
      { scene: 'roof-tiles-after', stage: 'after', caption: 'Matching clay tiles fixed and moss cleared.' },
    ],
  },
  {
    fields: {
      title: 'Waiting room wall repair',
      jobDetails: 'Stitch the crack below the window, replaster and paint.',
      notes: 'No drilling before 17:30.',
    },
    customer: CUSTOMERS.surgery,
    site: SITES.bridgeStreet,
    ageDays: 12,
    photos: [
      {
        scene: 'cracked-wall-before',
        stage: 'before',
        caption: 'Crack up to 4 mm wide from the corner of the sill, with blown plaster.',
      },
      { scene: 'cracked-wall-after', stage: 'after', caption: 'Stitched, skimmed and painted with two coats.' },
    ],
  },
  {
    fields: {
      title: 'Boiler replacement',
      jobDetails: 'Remove the old boiler. Fit a 30 kW combi and a magnetic filter.',
    },
    customer: CUSTOMERS.northgate,
    site: SITES.victoriaTerrace,
    ageDays: 7,
    photos: [
      {
        scene: 'boiler-before',
        stage: 'before',
        caption: 'Locked out with no pressure. Soot marks at the flue, so turned off and labelled.',
      },
      {
        scene: 'boiler-after',
        stage: 'after',
        caption: 'New combi commissioned at 1.4 bar, with the filter on the return.',
      },
    ],
  },
  {
    fields: { title: 'Emergency lighting test', jobDetails: 'Annual three-hour test of all fittings.' },
    customer: CUSTOMERS.surgery,
    site: SITES.bridgeStreet,
    ageDays: 5,
    photos: [],
  },
  {
    fields: {
      title: 'Kitchen rewire',
      jobDetails: 'Replace the fuse box and the kitchen ring. Fit six double sockets.',
      notes: 'Park on the drive. Side gate is open.',
    },
    customer: CUSTOMERS.bennett,
    site: SITES.millLane,
    ageDays: 3,
    photos: [
      {
        scene: 'consumer-unit-before',
        stage: 'before',
        caption: 'Rewirable fuse box with heat damage and no RCD protection.',
      },
      {
        scene: 'consumer-unit-after',
        stage: 'after',
        caption: 'Metal consumer unit with an RCBO on each circuit, labelled and tested.',
      },
      {
        scene: 'kitchen-socket-before',
        stage: 'defect',
        caption: 'Kettle socket burnt and cracked at the live pin.',
        markup: [
          {
            type: 'ellipse',
            colour: MARKUP_COLOUR,
            points: [
              [540, 330],
              [790, 680],
            ],
          },
        ],
      },
      {
        scene: 'kitchen-socket-after',
        stage: 'after',
        caption: 'New socket on the new ring. Polarity and earth confirmed.',
      },
    ],
    report: {
      title: 'Kitchen rewire – completed works',
      summary:
        'We replaced the fuse box with a metal consumer unit and rewired the kitchen ring. One socket had overheated at a loose terminal and has been replaced. Every circuit passed its tests.',
    },
  },
  {
    fields: {
      title: 'Leak under kitchen sink',
      jobDetails: 'Tenant reports water in the cupboard. Trace and repair.',
      notes: 'Collect keys from Northgate.',
    },
    customer: CUSTOMERS.northgate,
    site: SITES.albionCourt,
    ageDays: 1,
    photos: [
      {
        scene: 'sink-trap-before',
        stage: 'defect',
        caption: 'Trap split at the bend, below an old tape repair.',
        markup: [
          {
            type: 'arrow',
            colour: MARKUP_COLOUR,
            points: [
              [780, 720],
              [550, 665],
            ],
          },
        ],
      },
      {
        scene: 'sink-trap-after',
        stage: 'after',
        caption: 'New trap and waste. Dry after draining a full sink twice.',
      },
    ],
  },
];
