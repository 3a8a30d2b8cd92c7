import { handleRead, handleWrite, OWNER_ONLY } from '../http/handlers.js';
import { regenerateFormKey, regenerateIntakeKey } from './intakeKeys.js';
import { getWebsiteSettings, updateLeadRouting } from './leadRouting.js';

export default async api => {
  api.get('/company/website', OWNER_ONLY, handleRead(getWebsiteSettings));
  api.patch(
    '/company/website',
    OWNER_ONLY,
    handleWrite((context, { body }) => updateLeadRouting(context, body)),
  );
  api.post(
    '/company/intake-key',
    OWNER_ONLY,
    handleWrite(regenerateIntakeKey, { isReplayable: false }),
  );
  api.post('/company/form-key', OWNER_ONLY, handleWrite(regenerateFormKey));
};
