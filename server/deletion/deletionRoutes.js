import { handleCredentials } from '../auth/credentialHandler.js';
import { requestDeletion } from './deletionRequests.js';

export default async api => {
  api.post('/deletion-request', handleCredentials(requestDeletion));
};
