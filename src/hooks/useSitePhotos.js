// All the site photos of a lead and its job, in the order taken.
import sortBy from 'lodash-es/sortBy.js';
import { useMemo } from 'react';
import { PHOTO_SORT_KEYS } from '../../domain/photos';
import { fetchSitePhotos } from '../services/photoService';
import { useAccount, useSyncStatus } from './useAccount';
import { useRecordsWhere } from './useRecords';
import { useServerQuery } from './useServerQuery';

/** Returns `{ photos, isLoading, error, retry }`. `photos` holds those on the device at once. */
export const useSitePhotos = leadId => {
  const { workingSet } = useAccount();
  const { hasSynced, error: syncError } = useSyncStatus();
  const records = useRecordsWhere('photos', 'leadId', leadId);
  const query = useServerQuery({
    queryKey: ['sitePhotos', leadId],
    enabled: hasSynced,
    // The change feed keeps fetched records current.
    staleTime: Infinity,
    fetchData: async api => {
      workingSet.addRecords('photos', await fetchSitePhotos(api, leadId));
      return null;
    },
  });
  const photos = useMemo(
    () =>
      sortBy(
        records.filter(photo => photo.purpose === 'site'),
        PHOTO_SORT_KEYS,
      ),
    [records],
  );
  const error = hasSynced ? query.error : syncError;
  return {
    photos,
    isLoading: query.isPending && !error,
    error,
    retry: query.refetch,
  };
};
