// A job's balance, invoices, payments and contract.
import { isNegative, isPositive } from '../../../domain/jobLedger';
import BalanceSummary from '../../components/billing/BalanceSummary';
import ContractCard from '../../components/billing/ContractCard';
import HeldEntryNotice from '../../components/billing/HeldEntryNotice';
import InvoicesCard from '../../components/billing/InvoicesCard';
import PaymentsCard from '../../components/billing/PaymentsCard';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import { withJob } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';
import { useIsOwner } from '../../hooks/useAccount';

const JobBillingScreen = ({ job, navigation }) => {
  const isOwner = useIsOwner();
  const isRefundOwed = isNegative(job.balance);
  const openPaymentForm = kind =>
    navigation.navigate('PaymentForm', { jobId: job.id, kind });

  return (
    <StackScreen
      title="Invoices and payments"
      subtitle={job.customerName}
      footer={
        <Columns minColumnWidth={156}>
          {isOwner && isPositive(job.paidTotal) && (
            <Button
              variant={isRefundOwed ? 'primary' : 'secondary'}
              label="Record refund"
              onPress={() => openPaymentForm('refund')}
            />
          )}
          <Button
            variant={isRefundOwed ? 'secondary' : 'primary'}
            label="Record payment"
            onPress={() => openPaymentForm('payment')}
          />
        </Columns>
      }
    >
      <Card>
        <BalanceSummary job={job} />
      </Card>
      {job.heldEntries?.map(entry => (
        <HeldEntryNotice key={entry.id} job={job} entry={entry} />
      ))}
      <InvoicesCard job={job} />
      <PaymentsCard job={job} />
      <ContractCard job={job} />
    </StackScreen>
  );
};

export default withJob(JobBillingScreen, 'Invoices and payments');
