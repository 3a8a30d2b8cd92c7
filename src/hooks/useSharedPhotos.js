// The site photos that go with a lead's quotes.
import { useSitePhotos } from './useSitePhotos';

export const useSharedPhotos = leadId =>
  useSitePhotos(leadId).photos.filter(photo => photo.isShared);
