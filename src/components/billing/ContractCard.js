// How a job's contract total adds up: the quote, signed change orders and a cancellation.
import { listContractRows } from '../../../domain/invoiceDocument';
import AmountRow from '../common/AmountRow';
import Card from '../common/Card';

const ContractCard = ({ job }) => (
  <Card title="Contract">
    {listContractRows(job).map((row, index) => (
      <AmountRow key={index} {...row} />
    ))}
    <AmountRow isTotal label="Contract total" amount={job.contractTotal} />
  </Card>
);

export default ContractCard;
