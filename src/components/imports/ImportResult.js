// An import's progress, then its result, with Undo.
import { formatNumber } from '../../../domain/numbers';
import { useAction } from '../../hooks/useAction';
import { useOpenPath } from '../../hooks/useOpenPath';
import { useOnlineCall } from '../../hooks/useWrites';
import { confirmAction } from '../../services/feedback';
import { undoImport } from '../../services/importService';
import Button from '../common/Button';
import Card from '../common/Card';
import EmptyState from '../common/EmptyState';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';
import StackScreen from '../layout/StackScreen';
import { formatImportCount } from './formatImportCount';
import SkippedRowsCard from './SkippedRowsCard';

const ImportResult = ({ contactImport }) => {
  const {
    id,
    filename,
    kind,
    status,
    rowCount,
    skippedCount,
    importedCount,
    removedCount,
  } = contactImport;
  const openPath = useOpenPath();
  const callOnline = useOnlineCall();
  const expectedCount = rowCount - skippedCount;
  const keptCount = importedCount - removedCount;

  const [confirmUndo, isUndoing] = useAction(async () => {
    const isConfirmed = await confirmAction({
      title: 'Undo this import?',
      message: `This removes the ${formatImportCount(importedCount, kind)} that it added. Any you’ve worked on since are kept.`,
      confirmLabel: 'Remove them',
      isDestructive: true,
    });
    if (isConfirmed) {
      await callOnline(undoImport, id);
    }
  });

  return (
    <StackScreen title="Import" subtitle={filename}>
      {status === 'running' && (
        <Card title="Importing">
          <ProgressBar
            label="Import progress"
            fraction={importedCount / expectedCount}
          />
          <Text variant="secondary">{`${formatNumber(importedCount)} of ${formatImportCount(expectedCount, kind)}. It keeps going if you leave.`}</Text>
        </Card>
      )}
      {status === 'done' && (
        <Card>
          <EmptyState
            icon="check"
            title={`${formatImportCount(importedCount, kind)} imported`}
            actionLabel={`See your ${kind}`}
            onAction={() => openPath(`/${kind}`)}
          />
        </Card>
      )}
      {status === 'undone' && (
        <Card>
          <EmptyState
            icon="undo"
            title={`${formatImportCount(removedCount, kind)} removed`}
            message={
              keptCount > 0 &&
              `We kept ${formatImportCount(keptCount, kind)} that you’ve worked on.`
            }
          />
        </Card>
      )}
      <SkippedRowsCard contactImport={contactImport} />
      {status === 'done' && importedCount > 0 && (
        <Button
          variant="dangerText"
          label="Undo import"
          isBusy={isUndoing}
          onPress={confirmUndo}
        />
      )}
    </StackScreen>
  );
};

export default ImportResult;
