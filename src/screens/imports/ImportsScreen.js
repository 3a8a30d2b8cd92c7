// Starts an import from a file, and lists earlier imports.
import {
  IMPORT_TOO_LARGE_MESSAGE,
  MAX_IMPORT_BYTES,
} from '../../../domain/imports';
import Button from '../../components/common/Button';
import EmptyState from '../../components/common/EmptyState';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import Text from '../../components/common/Text';
import ImportCard from '../../components/imports/ImportCard';
import StackScreen from '../../components/layout/StackScreen';
import { useAction } from '../../hooks/useAction';
import { useDevice } from '../../hooks/useDevice';
import { useRecordList } from '../../hooks/useRecordList';
import { useOnlineCall } from '../../hooks/useWrites';
import { uploadImport } from '../../services/importService';

const LIST_OPTIONS = { predicate: () => true, sortKeys: ['createdAt', 'id'] };

const ImportsScreen = ({ navigation }) => {
  const { documentPicker } = useDevice();
  const callOnline = useOnlineCall();
  const list = useRecordList('imports', LIST_OPTIONS);
  const openImport = ({ id }) =>
    navigation.navigate('ImportDetail', { importId: id });

  const [chooseFile, isUploading] = useAction(async () => {
    const file = await documentPicker.pickSpreadsheet();
    if (file?.size > MAX_IMPORT_BYTES) {
      throw new Error(IMPORT_TOO_LARGE_MESSAGE);
    }
    if (file) {
      openImport(await callOnline(uploadImport, file.uploadPart));
    }
  });

  return (
    <StackScreen
      title="Import contacts"
      isScrollable={false}
      footer={
        <Button
          icon="file-upload-outline"
          label="Choose a file"
          isBusy={isUploading}
          onPress={chooseFile}
        />
      }
    >
      <ListToolbar>
        <Text variant="secondary">
          CSV or Excel (XLSX), up to 50,000 rows or 20 MB. You check it first,
          nobody is contacted, and you can undo it.
        </Text>
      </ListToolbar>
      <RecordList
        list={list}
        renderRecord={contactImport => (
          <ImportCard
            contactImport={contactImport}
            onPress={() => openImport(contactImport)}
          />
        )}
        emptyState={
          <EmptyState
            icon="file-table-outline"
            title="No imports yet"
            message="Export your customers or leads from your old software, then choose the file here."
          />
        }
      />
    </StackScreen>
  );
};

export default ImportsScreen;
