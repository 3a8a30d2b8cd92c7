import PhotoEditorScreen from '../../screens/photos/PhotoEditorScreen';
import PhotoViewerScreen from '../../screens/photos/PhotoViewerScreen';
import SitePhotosScreen from '../../screens/photos/SitePhotosScreen';
import SitePhotoViewerScreen from '../../screens/photos/SitePhotoViewerScreen';

// The Back swipe is off because the same swipe shows the previous photo.
const VIEWER_OPTIONS = {
  animation: 'fade',
  statusBarStyle: 'light',
  gestureEnabled: false,
};

export const photoScreens = [
  {
    name: 'SitePhotos',
    path: 'leads/:leadId/photos',
    component: SitePhotosScreen,
  },
  {
    name: 'SitePhotoViewer',
    path: 'leads/:leadId/photos/:photoId',
    component: SitePhotoViewerScreen,
    options: VIEWER_OPTIONS,
  },
  {
    name: 'PhotoViewer',
    path: 'photos/:photoId',
    component: PhotoViewerScreen,
    options: VIEWER_OPTIONS,
  },
  {
    name: 'PhotoEditor',
    path: 'photos/:photoId/edit',
    component: PhotoEditorScreen,
  },
];
