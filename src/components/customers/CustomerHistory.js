// A customer's jobs and leads, newest first.
import { useNavigation } from '@react-navigation/native';
import orderBy from 'lodash-es/orderBy.js';
import truncate from 'lodash-es/truncate.js';
import { useCallback, useMemo } from 'react';
import { JOB_SORT_KEYS } from '../../../domain/jobs';
import { formatMoney } from '../../../domain/numbers';
import { formatInstant } from '../../../domain/time';
import { useCompany } from '../../hooks/useAccount';
import { useLeadList } from '../../hooks/useLeadList';
import { useRecordList } from '../../hooks/useRecordList';
import ErrorState from '../common/ErrorState';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';
import LoadingState from '../common/LoadingState';
import Text from '../common/Text';
import JobStatusBadge from '../jobs/JobStatusBadge';
import LeadStatusBadge from '../leads/LeadStatusBadge';

const ISSUE_PREVIEW_OPTIONS = { length: 44, separator: ' ', omission: '…' };

const CustomerHistory = ({ customerId }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const leadList = useLeadList(
    useMemo(() => ({ customerId, status: 'all' }), [customerId]),
  );
  const { items: jobs } = useRecordList('jobs', {
    params: { customerId },
    predicate: useCallback(job => job.customerId === customerId, [customerId]),
    sortKeys: JOB_SORT_KEYS,
  });
  const leads = orderBy(leadList.items, 'createdAt', 'desc');
  const describeRecord = (record, text) =>
    [formatInstant(record.createdAt, timeZone, 'MMM D, YYYY'), text]
      .filter(Boolean)
      .join(' · ');

  return (
    <>
      {jobs.length > 0 && (
        <ListGroup caption="Jobs">
          {jobs.map(job => (
            <ListRow
              key={job.id}
              title={job.address || 'No address'}
              detail={describeRecord(job, formatMoney(job.contractTotal))}
              trailing={<JobStatusBadge status={job.status} />}
              onPress={() =>
                navigation.navigate('JobDetail', { jobId: job.id })
              }
            />
          ))}
        </ListGroup>
      )}
      {leads.length > 0 && (
        <ListGroup caption="Leads">
          {leads.map(lead => (
            <ListRow
              key={lead.id}
              title={lead.address || 'No address yet'}
              detail={describeRecord(
                lead,
                truncate(lead.issue, ISSUE_PREVIEW_OPTIONS),
              )}
              trailing={<LeadStatusBadge status={lead.status} />}
              onPress={() =>
                navigation.navigate('LeadDetail', { leadId: lead.id })
              }
            />
          ))}
        </ListGroup>
      )}
      {leadList.isLoading && leads.length === 0 && !leadList.isDeviceOnly && (
        <LoadingState size="small" />
      )}
      {leadList.isDeviceOnly ? (
        <Text variant="secondary">
          Older leads and jobs load when you have signal.
        </Text>
      ) : (
        leadList.error && (
          <ErrorState error={leadList.error} onRetry={leadList.refresh} />
        )
      )}
    </>
  );
};

export default CustomerHistory;
