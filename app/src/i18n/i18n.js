import i18next from 'i18next';
import { initReactI18next } from 'react-i18next';
import { auth } from './en/auth.js';
import { branding } from './en/branding.js';
import { camera } from './en/camera.js';
import { common } from './en/common.js';
import { customers } from './en/customers.js';
import { errors } from './en/errors.js';
import { markup } from './en/markup.js';
import { pdf } from './en/pdf.js';
import { photos } from './en/photos.js';
import { projects } from './en/projects.js';
import { reports } from './en/reports.js';
import { settings } from './en/settings.js';
import { sharing } from './en/sharing.js';
import { sync } from './en/sync.js';
import { team } from './en/team.js';
import { uploads } from './en/uploads.js';

const translation = {
  auth,
  branding,
  camera,
  common,
  customers,
  errors,
  markup,
  pdf,
  photos,
  projects,
  reports,
  settings,
  sharing,
  sync,
  team,
  uploads,
};

export const i18n = i18next.createInstance();

i18n.use(initReactI18next).init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React Native renders text literally, and the report renderer escapes for HTML itself.
  interpolation: { escapeValue: false },
});

export const t = i18n.getFixedT('en');
