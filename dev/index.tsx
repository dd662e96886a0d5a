import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';

import { App } from '../App';
import { AutomationBridge } from './AutomationBridge';
import { createDevServices } from './createDevServices';
import { DevPanel } from './panel/DevPanel';

const services = createDevServices();

registerRootComponent(() => (
  <App services={services}>
    <AutomationBridge services={services} />
    <DevPanel services={services} />
  </App>
));
