// A job's costs and margin, for owners.
import {
  calculateMargin,
  COST_CATEGORY_LABELS,
} from '../../../domain/jobCosts';
import { isNegative, negateAmount } from '../../../domain/jobLedger';
import MoneyRow from '../../components/billing/MoneyRow';
import AmountRow from '../../components/common/AmountRow';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import EmptyState from '../../components/common/EmptyState';
import { withJob, withJobCosts } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import SyncBadge from '../../components/sync/SyncBadge';

const MarginCard = ({ job, costs }) => {
  const { tax, costTotal, profit, marginPct } = calculateMargin(job, costs);
  const isLoss = isNegative(profit);
  return (
    <Card title={marginPct ? `${marginPct}% margin` : 'No revenue'}>
      <AmountRow label="Contract total" amount={job.contractTotal} />
      <AmountRow label="Sales tax" amount={negateAmount(tax)} />
      <AmountRow label="Costs" amount={negateAmount(costTotal)} />
      <AmountRow
        isTotal
        label={isLoss ? 'Loss' : 'Profit'}
        amount={profit}
        color={isLoss ? 'danger' : 'success'}
      />
    </Card>
  );
};

const JobCostsScreen = ({ job, jobCosts, navigation }) => {
  const openForm = params =>
    navigation.navigate('JobCostForm', { jobId: job.id, ...params });

  return (
    <StackScreen
      title="Costs and margin"
      subtitle={job.customerName}
      footer={<Button icon="plus" label="Add cost" onPress={openForm} />}
    >
      {jobCosts.items.length === 0 ? (
        <EmptyState
          icon="chart-donut"
          title="No costs yet"
          message="Add materials, labor and the dumpster to see what this job made. Members and customers never see them."
        />
      ) : (
        <>
          <MarginCard job={job} costs={jobCosts.items} />
          <Card title="Costs" action={<SyncBadge record={jobCosts} />}>
            {jobCosts.items.map(cost => (
              <MoneyRow
                key={cost.id}
                title={COST_CATEGORY_LABELS[cost.category]}
                detail={cost.description}
                amount={cost.amount}
                onPress={() => openForm({ entryId: cost.id })}
              />
            ))}
          </Card>
        </>
      )}
    </StackScreen>
  );
};

export default withJob(withJobCosts(JobCostsScreen, 'Costs'), 'Costs');
