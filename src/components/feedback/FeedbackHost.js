// Renders the prompts of services/feedback.js above every screen.
import { useStore } from 'zustand';
import { useIsAppLocked } from '../../hooks/useAppLock';
import { feedbackStore } from '../../services/feedback';
import ConfirmModal from './ConfirmModal';
import OptionSheet from './OptionSheet';
import Toast from './Toast';

const FeedbackHost = () => {
  const { confirmation, optionSheet, toast, footerSize } =
    useStore(feedbackStore);
  // A Modal that opens after the lock would be drawn above it.
  if (useIsAppLocked()) {
    return null;
  }
  return (
    <>
      {toast && <Toast toast={toast} footerHeight={footerSize?.height} />}
      {optionSheet && <OptionSheet key={optionSheet.title} {...optionSheet} />}
      {confirmation && <ConfirmModal {...confirmation} />}
    </>
  );
};

export default FeedbackHost;
