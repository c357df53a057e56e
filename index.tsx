import { registerRootComponent } from 'expo';

import { App } from './src/App';
import { deviceServices } from './src/services/expoServices';

registerRootComponent(() => <App services={deviceServices} />);
