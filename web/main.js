// Browser entry point.
import { browserDevice } from './device';
import { renderApp } from './renderApp';

renderApp(browserDevice);
