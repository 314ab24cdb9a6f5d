import {registerRootComponent} from 'expo';

import App from '../App';
import {navigationRef} from '../tools/navigation';
import CameraControl from './CameraControl';
import {createDevServices} from './createDevServices';

const services = createDevServices();

// For the debugger console, browser tests and screenshot scenarios.
globalThis.shutterbeam = {services, navigationRef};

const Root = () => (
  <>
    <App services={services} />
    <CameraControl cameraLink={services.cameraLink} />
  </>
);

registerRootComponent(Root);
