// One job, from sold to paid. Each card opens its own screen.
import { isJobSettled } from '../../../domain/jobs';
import TimelineCard from '../../components/activity/TimelineCard';
import AppointmentsCard from '../../components/appointments/AppointmentsCard';
import InstallCard from '../../components/appointments/InstallCard';
import BalanceSummary from '../../components/billing/BalanceSummary';
import JobCostsCard from '../../components/billing/JobCostsCard';
import Card from '../../components/common/Card';
import Icon from '../../components/common/Icon';
import Notice from '../../components/common/Notice';
import ContactCard from '../../components/customers/ContactCard';
import FollowUpCard from '../../components/followUps/FollowUpCard';
import InsuranceClaimCard from '../../components/insurance/InsuranceClaimCard';
import JobMenuButton from '../../components/jobs/JobMenuButton';
import JobNextStepButton from '../../components/jobs/JobNextStepButton';
import JobSummaryCard from '../../components/jobs/JobSummaryCard';
import JobWorkCard from '../../components/jobs/JobWorkCard';
import { withJob } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import JobDocumentsCard from '../../components/materials/JobDocumentsCard';
import MaterialsCard from '../../components/materials/MaterialsCard';
import SitePhotosCard from '../../components/photos/SitePhotosCard';
import { useIsOwner } from '../../hooks/useAccount';

const TIMELINE_SOURCES = ['changeOrders', 'appointments'];

const JobDetailScreen = ({ job, navigation }) => {
  const isOwner = useIsOwner();
  return (
    <StackScreen
      title={job.customerName}
      subtitle={job.address}
      actions={<JobMenuButton job={job} />}
      footer={!isJobSettled(job) && <JobNextStepButton job={job} />}
    >
      <JobSummaryCard job={job} />
      {job.notes ? (
        <Notice tone="amber" icon="note-text-outline" message={job.notes} />
      ) : null}
      <Card
        title="Invoices and payments"
        action={<Icon name="chevron-right" />}
        onPress={() => navigation.navigate('JobBilling', { jobId: job.id })}
      >
        <BalanceSummary job={job} />
      </Card>
      <JobWorkCard job={job} />
      <InstallCard job={job} />
      <MaterialsCard job={job} />
      <InsuranceClaimCard leadId={job.leadId} />
      <JobDocumentsCard job={job} />
      {isOwner && <JobCostsCard job={job} />}
      <ContactCard
        contact={{
          phone: job.customerPhone,
          email: job.customerEmail,
          address: job.address,
        }}
      />
      <AppointmentsCard jobId={job.id} />
      <SitePhotosCard leadId={job.leadId} />
      <FollowUpCard jobId={job.id} />
      <TimelineCard
        collectionName="jobs"
        id={job.id}
        dependsOn={TIMELINE_SOURCES}
      />
    </StackScreen>
  );
};

export default withJob(JobDetailScreen, 'Job');
