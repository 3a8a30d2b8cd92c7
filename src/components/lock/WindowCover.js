// Fills the window, above any open Modal.
import { BackHandler, Modal, Platform } from 'react-native';
import { FullWindowOverlay } from 'react-native-screens';

// iOS refuses to present a Modal while another is presented.
const WindowCover = ({ children }) =>
  Platform.OS === 'ios' ? (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal>
      {children}
    </FullWindowOverlay>
  ) : (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={BackHandler.exitApp}
    >
      {children}
    </Modal>
  );

export default WindowCover;
