// Browser entry point with the local PushGateway.
import { browserDevice } from '../../web/device';
import { renderApp } from '../../web/renderApp';
import { createBrowserGateway } from './browserGateway';

renderApp({ ...browserDevice, pushGateway: createBrowserGateway() });
