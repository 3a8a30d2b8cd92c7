// Downloads a document from the API and hands it to the user.
import { useAccount } from './useAccount';
import { useDevice } from './useDevice';

/** Returns `openDocument(apiPath, filename)`. */
export const useOpenDocument = () => {
  const { api } = useAccount();
  const { downloads } = useDevice();
  return (apiPath, filename) =>
    downloads.saveFile({ ...api.describeDownload(apiPath), filename });
};
