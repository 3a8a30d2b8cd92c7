// The top of Job Detail: the status, and Call, Message and Schedule.
import { useNavigation } from '@react-navigation/native';
import pick from 'lodash-es/pick.js';
import {
  JOB_STATUS_LABELS,
  SELECTABLE_JOB_STATUSES,
} from '../../../domain/jobs';
import { useIsOwner } from '../../hooks/useAccount';
import { useCallContact } from '../../hooks/useCallContact';
import { useJobStatus } from '../../hooks/useJobStatus';
import { useOpenThread } from '../../hooks/useOpenThread';
import { toOptions } from '../../utils/toOptions';
import ActionTile from '../common/ActionTile';
import Button from '../common/Button';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Select from '../forms/Select';
import SyncBadge from '../sync/SyncBadge';

const STATUS_OPTIONS = toOptions(
  pick(JOB_STATUS_LABELS, SELECTABLE_JOB_STATUSES),
);

const JobSummaryCard = ({ job }) => {
  const navigation = useNavigation();
  const isOwner = useIsOwner();
  const callContact = useCallContact();
  const openThread = useOpenThread();
  const { changeStatus, reopenJob } = useJobStatus(job);
  const callCustomer = () =>
    callContact({
      phone: job.customerPhone,
      name: job.customerName,
      customerId: job.customerId,
    });

  return (
    <Card>
      {job.status === 'cancelled' ? (
        <>
          <Notice
            tone="red"
            icon="cancel"
            message={`Cancelled: ${job.cancelReason}`}
          />
          {isOwner && (
            <Button
              variant="secondary"
              label="Reopen job"
              onPress={reopenJob}
            />
          )}
        </>
      ) : (
        <Select
          label="Status"
          value={job.status}
          options={STATUS_OPTIONS}
          onChange={changeStatus}
        />
      )}
      {job.syncState && (
        <Row>
          <SyncBadge record={job} />
        </Row>
      )}
      <Columns minColumnWidth={72} gap="sm">
        {job.customerPhone && (
          <ActionTile icon="phone" label="Call" onPress={callCustomer} />
        )}
        <ActionTile
          icon="message-text"
          label="Message"
          onPress={() => openThread({ leadId: job.leadId })}
        />
        <ActionTile
          icon="calendar-plus"
          label="Schedule"
          onPress={() =>
            navigation.navigate('AppointmentEditor', { jobId: job.id })
          }
        />
      </Columns>
    </Card>
  );
};

export default JobSummaryCard;
