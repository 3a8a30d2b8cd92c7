// Finds an image for a photo: its file while it is queued, then the server's, cached on the device.
import { hashKey } from '@tanstack/react-query';
import { loadPhotoImage } from '../services/photoImages';
import { useAccount } from './useAccount';
import { useDevice } from './useDevice';
import { useServerQuery } from './useServerQuery';

const useImageQuery = ({ id, fileKey }, size, enabled) => {
  const { photoFiles, remoteImages } = useDevice();
  const { queryClient } = useAccount();
  const queryKey = ['photoImage', id, fileKey ?? size];
  const isShown = () =>
    queryClient.getQueryCache().get(hashKey(queryKey))?.isActive();
  return useServerQuery({
    queryKey,
    enabled,
    staleTime: Infinity,
    // Keeps the local image up while the uploaded one loads, but not in a recycled list cell.
    placeholderData: (source, previousQuery) =>
      previousQuery?.queryKey[1] === id ? source : undefined,
    fetchData: async api =>
      fileKey
        ? { uri: await photoFiles.getUri(fileKey) }
        : loadPhotoImage({ api, remoteImages }, { id, size, isShown }),
  });
};

/** Returns `{ source, error }`. Until `size` has loaded, the other size stands in if the device has it. */
export const usePhotoSource = (photo, size) => {
  const thumbnail = useImageQuery(photo, 'thumbnail', true);
  const full = useImageQuery(
    photo,
    'full',
    size === 'full' || thumbnail.error?.code === 'unreachable',
  );
  const [requested, other] =
    size === 'full' ? [full, thumbnail] : [thumbnail, full];
  const source = requested.data ?? other.data;
  return { source, error: source ? null : requested.error };
};
