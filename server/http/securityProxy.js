// Behind a declared proxy, refuses requests that did not reach that proxy over TLS.
import { HttpError } from './errors.js';

// Load balancers check health directly, in plain HTTP.
const HEALTH_PATH = '/api/v1/health';

export const refusePlainHttp = async request => {
  if (request.protocol !== 'https' && request.url !== HEALTH_PATH) {
    throw new HttpError(403, 'https_required', 'Use the https:// address.');
  }
};
