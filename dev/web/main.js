// Development browser entry point.
import { browserDevice } from '../../web/device';
import { renderApp } from '../../web/renderApp';

renderApp(browserDevice);
