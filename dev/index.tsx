import '../global.css';
import './preview.css';

import { registerRootComponent } from 'expo';
import { Platform } from 'react-native';

import { App } from '../App';
import { AutomationBridge } from './AutomationBridge';
import { createDevServices } from './createDevServices';
import { holdScrollWhileDragging } from './holdScrollWhileDragging';
import { DevPanel } from './panel/DevPanel';
import { preventButtonFocus } from './preventButtonFocus';

if (Platform.OS === 'web') preventButtonFocus();

const services = createDevServices();
holdScrollWhileDragging();

registerRootComponent(() => (
  <App services={services}>
    <AutomationBridge services={services} />
    <DevPanel services={services} />
  </App>
));
