import { registerRootComponent } from 'expo';

import { browserServices } from './browserServices';
import { App } from '../../src/App';
import './preview.css';

declare global {
  /** Set by the end-to-end tests, which start an API of their own. */
  var RISKDECK_API_URL: string | undefined;
}

const apiUrl =
  globalThis.RISKDECK_API_URL ??
  process.env.EXPO_PUBLIC_API_URL ??
  `http://${location.hostname}:8000`;

registerRootComponent(() => <App services={browserServices} apiUrl={apiUrl} />);
