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
    getComponent: () =>
      require('../../screens/photos/SitePhotosScreen').default,
  },
  {
    name: 'SitePhotoViewer',
    path: 'leads/:leadId/photos/:photoId',
    getComponent: () =>
      require('../../screens/photos/SitePhotoViewerScreen').default,
    options: VIEWER_OPTIONS,
  },
  {
    name: 'PhotoViewer',
    path: 'photos/:photoId',
    getComponent: () =>
      require('../../screens/photos/PhotoViewerScreen').default,
    options: VIEWER_OPTIONS,
  },
  {
    name: 'PhotoEditor',
    path: 'photos/:photoId/edit',
    getComponent: () =>
      require('../../screens/photos/PhotoEditorScreen').default,
  },
];
