// The search results of one kind. With `isBelowFold`, its rows follow a keystroke in an interruptible render.
import { memo, useDeferredValue } from 'react';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import SyncBadge from '../sync/SyncBadge';

const NO_RECORDS = [];

const ResultRow = memo(({ group, record, onOpenPath }) => (
  <ListRow
    icon={group.icon}
    title={record.name ?? record.customerName ?? record.carrier}
    detail={[...group.listFacts(record), record.address]
      .filter(Boolean)
      .join(' · ')}
    trailing={record.syncState && <SyncBadge record={record} />}
    onPress={() => onOpenPath(`${group.path}/${record.id}`)}
  />
));

const SearchResultGroup = ({ group, records, isBelowFold, onOpenPath }) => {
  const deferredRecords = useDeferredValue(records, NO_RECORDS);
  const shownRecords = isBelowFold ? deferredRecords : records;
  return (
    shownRecords.length > 0 && (
      <ListGroup caption={group.caption}>
        {shownRecords.map(record => (
          <ResultRow
            key={record.id}
            group={group}
            record={record}
            onOpenPath={onOpenPath}
          />
        ))}
      </ListGroup>
    )
  );
};

export default SearchResultGroup;
