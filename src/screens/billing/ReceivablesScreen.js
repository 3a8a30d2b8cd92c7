// Money owed: who owes what and for how long, what is still to invoice, and refunds to make.
import { useCallback, useState } from 'react';
import { isPositive } from '../../../domain/jobLedger';
import { OWED_FILTERS } from '../../../domain/receivables';
import AgeingCard from '../../components/billing/AgeingCard';
import DueDateBadge from '../../components/billing/DueDateBadge';
import EmptyState from '../../components/common/EmptyState';
import ListToolbar from '../../components/common/ListToolbar';
import RecordList from '../../components/common/RecordList';
import SegmentedControl from '../../components/common/SegmentedControl';
import JobCard from '../../components/jobs/JobCard';
import StackScreen from '../../components/layout/StackScreen';
import { useRecordList } from '../../hooks/useRecordList';
import { useToday } from '../../hooks/useToday';

const VIEWS = [
  {
    value: 'invoiced',
    label: 'Due now',
    totalLabel: 'Invoiced and unpaid',
    emptyTitle: 'No unpaid invoices',
    emptyMessage: 'Invoices show here, oldest first, until they’re paid.',
  },
  {
    value: 'uninvoiced',
    label: 'To invoice',
    totalLabel: 'Not invoiced or paid',
    emptyTitle: 'Nothing to invoice',
    emptyMessage: 'Sold work shows here until it’s invoiced or paid.',
  },
  {
    value: 'refund',
    label: 'Refunds',
    totalLabel: 'Refunds you owe',
    emptyTitle: 'No refunds owed',
    emptyMessage: 'A job shows here when it has been overpaid.',
  },
];

const ReceivablesScreen = ({ navigation }) => {
  const today = useToday();
  const [owed, setOwed] = useState('invoiced');
  const view = VIEWS.find(({ value }) => value === owed);
  const { sortKeys, getAmount } = OWED_FILTERS[owed];
  const list = useRecordList('jobs', {
    params: { owed },
    predicate: useCallback(job => isPositive(getAmount(job)), [getAmount]),
    sortKeys,
    isAscending: true,
  });

  return (
    <StackScreen title="Money owed" isScrollable={false}>
      <ListToolbar
        search={
          <SegmentedControl
            label="Show"
            value={owed}
            options={VIEWS}
            onChange={setOwed}
          />
        }
      />
      <RecordList
        list={list}
        ListHeaderComponent={
          list.items.length > 0 ? (
            <AgeingCard owed={owed} label={view.totalLabel} />
          ) : null
        }
        emptyState={
          <EmptyState
            icon="cash-check"
            title={view.emptyTitle}
            message={view.emptyMessage}
            actionLabel="Go to jobs"
            onAction={() => navigation.navigate('Jobs')}
          />
        }
        renderRecord={job => (
          <JobCard
            job={job}
            amount={getAmount(job)}
            badge={
              owed === 'invoiced' && (
                <DueDateBadge dueDate={job.oldestDueDate} today={today} />
              )
            }
          />
        )}
      />
    </StackScreen>
  );
};

export default ReceivablesScreen;
