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

// A browser scrolls even a clipping view to reveal an element. A phone never does.
document.addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLDivElement && getComputedStyle(target).overflow === 'hidden') {
      target.scrollLeft = 0;
      target.scrollTop = 0;
    }
  },
  { capture: true },
);

registerRootComponent(() => <App services={browserServices} apiUrl={apiUrl} />);
