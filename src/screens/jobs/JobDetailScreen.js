// One job, from sold to paid. Each card opens its own screen.
import { isNegative } from '../../../domain/jobLedger';
import { isJobSettled, OPEN_JOB_STATUSES } from '../../../domain/jobs';
import TimelineCard from '../../components/activity/TimelineCard';
import AppointmentsCard from '../../components/appointments/AppointmentsCard';
import InstallCard from '../../components/appointments/InstallCard';
import HeldEntryNotice from '../../components/billing/HeldEntryNotice';
import JobBalanceCard from '../../components/billing/JobBalanceCard';
import JobCostsCard from '../../components/billing/JobCostsCard';
import Notice from '../../components/common/Notice';
import FollowUpCard from '../../components/followUps/FollowUpCard';
import InsuranceClaimCard from '../../components/insurance/InsuranceClaimCard';
import JobContactCard from '../../components/jobs/JobContactCard';
import JobMenuButton from '../../components/jobs/JobMenuButton';
import JobNextStepButton from '../../components/jobs/JobNextStepButton';
import JobSummaryCard from '../../components/jobs/JobSummaryCard';
import JobWorkCard from '../../components/jobs/JobWorkCard';
import { withJob } from '../../components/jobs/withRecord';
import BelowFold from '../../components/layout/BelowFold';
import StackScreen from '../../components/layout/StackScreen';
import JobDocumentsCard from '../../components/materials/JobDocumentsCard';
import MaterialsCard from '../../components/materials/MaterialsCard';
import SitePhotosCard from '../../components/photos/SitePhotosCard';
import { useIsOwner } from '../../hooks/useAccount';

const TIMELINE_SOURCES = ['changeOrders', 'appointments'];

const JobDetailScreen = ({ job }) => {
  const isOwner = useIsOwner();
  const awaitsOwner =
    !isOwner &&
    isNegative(job.balance) &&
    !OPEN_JOB_STATUSES.includes(job.status);
  return (
    <StackScreen
      title={job.customerName}
      subtitle={job.address}
      actions={<JobMenuButton job={job} />}
      footer={
        !isJobSettled(job) && !awaitsOwner && <JobNextStepButton job={job} />
      }
    >
      {job.heldEntries?.map(entry => (
        <HeldEntryNotice key={entry.id} job={job} entry={entry} />
      ))}
      <JobSummaryCard job={job} />
      {job.notes ? (
        <Notice tone="amber" icon="note-text-outline" message={job.notes} />
      ) : null}
      <JobBalanceCard job={job} />
      <JobWorkCard job={job} />
      <BelowFold>
        {job.status !== 'cancelled' && (
          <>
            <InstallCard job={job} />
            <MaterialsCard job={job} />
          </>
        )}
        <InsuranceClaimCard leadId={job.leadId} />
        <JobDocumentsCard job={job} />
        {isOwner && <JobCostsCard job={job} />}
        <JobContactCard job={job} />
        <AppointmentsCard jobId={job.id} />
        <SitePhotosCard leadId={job.leadId} />
        <FollowUpCard jobId={job.id} />
        <TimelineCard
          collectionName="jobs"
          id={job.id}
          dependsOn={TIMELINE_SOURCES}
        />
      </BelowFold>
    </StackScreen>
  );
};

export default withJob(JobDetailScreen, 'Job');
