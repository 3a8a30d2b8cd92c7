// Calls `children(record)` once the record is available, and shows a loading or error screen until then.
import { useRecord } from '../../hooks/useRecords';
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';
import StackScreen from './StackScreen';

const RecordLoader = ({ collectionName, id, title, children }) => {
  const { record, error, retry } = useRecord(collectionName, id);
  if (record) {
    return children(record);
  }
  return (
    <StackScreen title={title}>
      {error ? <ErrorState error={error} onRetry={retry} /> : <LoadingState />}
    </StackScreen>
  );
};

export default RecordLoader;
