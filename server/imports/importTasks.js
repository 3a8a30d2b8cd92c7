import { importRemainingBatches } from './importCommit.js';

export default { importRemainingBatches: { run: importRemainingBatches } };
