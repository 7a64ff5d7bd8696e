import './src/systemUi.css';
import App from '@workmark/app/App.js';
import { getAppServices } from '@workmark/app/src/services/getAppServices.js';
import { registerRootComponent } from 'expo';
import { LogBox } from 'react-native';
import { createBrowserPlatform } from './src/createBrowserPlatform.js';
import { KNOWN_BROWSER_ERRORS } from './src/knownBrowserErrors.js';
import { startOfflineRelay } from './src/startOfflineRelay.js';
import { switchStore } from './src/switchStore.js';
import { showSystemBars } from './src/systemBars.js';

const platform = createBrowserPlatform();

// For browser tests and the developer console.
window.preview = { platform, services: getAppServices(platform), setSwitches: switchStore.update };

LogBox.ignoreLogs(KNOWN_BROWSER_ERRORS);
startOfflineRelay();
if (new URLSearchParams(location.search).has('systemBars')) showSystemBars();
registerRootComponent(() => <App platform={platform} />);
