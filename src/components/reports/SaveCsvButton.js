// Downloads an API path as a CSV file.
import { useAction } from '../../hooks/useAction';
import { useOpenDocument } from '../../hooks/useOpenDocument';
import IconButton from '../common/IconButton';

const SaveCsvButton = ({ label, path, filename }) => {
  const openDocument = useOpenDocument();
  const [saveCsv, isSaving] = useAction(() => openDocument(path, filename));
  return (
    <IconButton
      icon="tray-arrow-down"
      color="action"
      label={label}
      disabled={isSaving}
      onPress={saveCsv}
    />
  );
};

export default SaveCsvButton;
