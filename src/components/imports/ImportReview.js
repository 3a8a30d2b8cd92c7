// A draft import: settings, matched columns and a preview, with the button that starts it.
import { useNavigation } from '@react-navigation/native';
import { formatPhone } from '../../../domain/phones';
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useAction } from '../../hooks/useAction';
import { useImportSettings } from '../../hooks/useImportSettings';
import { useOnlineCall } from '../../hooks/useWrites';
import { commitImport, deleteImportDraft } from '../../services/importService';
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

const describeContact = ({ phone, email, address, createdAt }, timeZone) =>
  [
    phone && formatPhone(phone),
    email,
    address,
    createdAt && formatInstant(createdAt, timeZone, '[Added] MMM D, YYYY'),
  ]
    .filter(Boolean)
    .join('\n');

const ImportReview = ({ savedDraft }) => {
  const navigation = useNavigation();
  const callOnline = useOnlineCall();
  const { timeZone } = useCompany();
  const { draft, isSaving, changeSettings } = useImportSettings(savedDraft);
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
          isBusy={isSaving || isStarting}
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
              detail={describeContact(contact, timeZone)}
            />
          ))}
      </Card>
      <SkippedRowsCard contactImport={draft} />
      <ImportColumnsCard
        draft={draft}
        onChange={mapping => changeSettings({ mapping })}
      />
    </StackScreen>
  );
};

export default ImportReview;
