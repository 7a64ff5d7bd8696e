import { ConfigError, loadConfig } from '../config.js';

/** Reports invalid environment variables without a stack trace. */
export function loadConfigOrExit() {
  try {
    return loadConfig(process.env);
  } catch (error) {
    if (!(error instanceof ConfigError)) throw error;
    console.error(error.message);
    return process.exit(1);
  }
}
