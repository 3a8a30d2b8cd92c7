// A draft import: settings, matched columns and a preview, with the button that starts it.
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '../../../domain/phones';
import { useAction } from '../../hooks/useAction';
import { useOnlineCall } from '../../hooks/useWrites';
import {
  commitImport,
  deleteImportDraft,
  updateImport,
} from '../../services/importService';
import Button from '../common/Button';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import ListRow from '../common/ListRow';
import Text from '../common/Text';
import StackScreen from '../layout/StackScreen';
import { formatImportCount } from './formatImportCount';
import ImportColumnsCard from './ImportColumnsCard';
import ImportSettingsCard from './ImportSettingsCard';
import SkippedRowsCard from './SkippedRowsCard';

const VISIBLE_PREVIEW_COUNT = 3;

const describeContact = ({ phone, email, address }) =>
  [phone && formatPhone(phone), email, address].filter(Boolean).join('\n');

const ImportReview = ({ draft }) => {
  const navigation = useNavigation();
  const callOnline = useOnlineCall();
  const [changeSettings, isChanging] = useAction(changes =>
    callOnline(updateImport, draft.id, changes),
  );
  const [startImport, isStarting] = useAction(() =>
    callOnline(commitImport, draft.id),
  );
  const [removeDraft] = useAction(async () => {
    await callOnline(deleteImportDraft, draft.id);
    navigation.goBack();
  });
  const readyCount = draft.rowCount - draft.skippedCount;

  return (
    <StackScreen
      title="Check your import"
      subtitle={draft.filename}
      actions={
        <IconButton
          icon="trash-can-outline"
          label="Remove this file"
          onPress={removeDraft}
        />
      }
      footer={
        <Button
          label={`Import ${formatImportCount(readyCount, draft.kind)}`}
          disabled={readyCount === 0}
          isBusy={isChanging || isStarting}
          onPress={startImport}
        />
      }
    >
      <ImportSettingsCard draft={draft} onChange={changeSettings} />
      <Card title="Preview">
        {readyCount === 0 && (
          <Text variant="secondary">
            Nothing new to import. See why below, and check the columns.
          </Text>
        )}
        {draft.previewContacts
          .slice(0, VISIBLE_PREVIEW_COUNT)
          .map((contact, index) => (
            <ListRow
              key={index}
              icon="account-outline"
              title={contact.name}
              detail={describeContact(contact)}
            />
          ))}
      </Card>
      <SkippedRowsCard contactImport={draft} />
      <ImportColumnsCard
        columns={draft.columns}
        disabled={isChanging}
        onChange={mapping => changeSettings({ mapping })}
      />
    </StackScreen>
  );
};

export default ImportReview;
