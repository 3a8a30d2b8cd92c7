// Renders the prompts of services/feedback.js above every screen.
import { useStore } from 'zustand';
import { feedbackStore } from '../../services/feedback';
import ConfirmModal from './ConfirmModal';
import OptionSheet from './OptionSheet';
import Toast from './Toast';

const FeedbackHost = () => {
  const { confirmation, optionSheet, toast, footerSize } =
    useStore(feedbackStore);
  return (
    <>
      {toast && <Toast toast={toast} footerHeight={footerSize?.height} />}
      {optionSheet && <OptionSheet key={optionSheet.title} {...optionSheet} />}
      {confirmation && <ConfirmModal {...confirmation} />}
    </>
  );
};

export default FeedbackHost;
