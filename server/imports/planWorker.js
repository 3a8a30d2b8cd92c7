// The worker thread of planImportOnWorker.
import { planImport } from './importPlan.js';

export default ({ sheet, settings, port }) => {
  try {
    return planImport(sheet, settings, packedRows =>
      port.postMessage(packedRows),
    );
  } finally {
    port.close();
  }
};
