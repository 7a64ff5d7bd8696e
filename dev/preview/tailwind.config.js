import path from 'node:path';
import appConfig from '../../app/tailwind.config.js';

export default {
  ...appConfig,
  content: appConfig.content.map((pattern) => path.resolve('../../app', pattern)),
};
