// A form's header button that removes the entry being edited, after a question, and closes the form.
import { useNavigation } from '@react-navigation/native';
import { useFormikContext } from 'formik';
import { useAction } from '../../hooks/useAction';
import { confirmAction } from '../../services/feedback';
import IconButton from '../common/IconButton';

const RemoveEntryButton = ({ noun, message, onRemove }) => {
  const navigation = useNavigation();
  const { resetForm } = useFormikContext();
  const [confirmRemoval] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: `Remove this ${noun}?`,
      message,
      confirmLabel: 'Remove',
      isDestructive: true,
    });
    if (isConfirmed) {
      resetForm();
      await onRemove();
      navigation.goBack();
    }
  });
  return (
    <IconButton
      icon="trash-can-outline"
      color="danger"
      label={`Remove ${noun}`}
      onPress={confirmRemoval}
    />
  );
};

export default RemoveEntryButton;
