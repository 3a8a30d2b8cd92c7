// The jobs that a lead's accepted quotes became. Renders nothing until there is one.
import { useNavigation } from '@react-navigation/native';
import { JOB_STATUS_LABELS } from '../../../domain/jobs';
import { formatMoney } from '../../../domain/numbers';
import { useLeadJobs } from '../../hooks/useLeadJobs';
import ListGroup from '../common/ListGroup';
import ListRow from '../common/ListRow';

const LeadJobCard = ({ leadId }) => {
  const navigation = useNavigation();
  const jobs = useLeadJobs(leadId);
  return jobs.length === 0 ? null : (
    <ListGroup>
      {jobs.map(job => (
        <ListRow
          key={job.id}
          icon="hammer"
          title={`Job · ${JOB_STATUS_LABELS[job.status]}`}
          detail={`${formatMoney(job.paidTotal)} paid of ${formatMoney(job.contractTotal)}`}
          onPress={() => navigation.navigate('JobDetail', { jobId: job.id })}
        />
      ))}
    </ListGroup>
  );
};

export default LeadJobCard;
