// What the carrier and the homeowner each still owe, and how the carrier's share adds up.
import { calculateClaim } from '../../../domain/insuranceClaims';
import { negateAmount } from '../../../domain/jobLedger';
import AmountStat from '../billing/AmountStat';
import AmountRow from '../common/AmountRow';
import Card from '../common/Card';
import Columns from '../common/Columns';
import Text from '../common/Text';

const ClaimAmountsCards = ({ claim, jobs }) => {
  const amounts = calculateClaim(claim, jobs);
  return (
    <>
      <Card>
        <Columns>
          <AmountStat label="Carrier owes" amount={amounts.carrierOwes} />
          <AmountStat label="Homeowner owes" amount={amounts.homeownerOwes} />
        </Columns>
        <Text variant="secondary">
          {jobs.length > 0
            ? 'The homeowner owes the rest of the job’s balance, including carrier checks they haven’t handed over.'
            : 'Until a quote is accepted, the homeowner’s part is the deductible and any depreciation that isn’t recoverable.'}
        </Text>
      </Card>
      <Card title="Carrier’s figures">
        <AmountRow label="Replacement cost" amount={claim.replacementCost} />
        <AmountRow
          label={`Depreciation, ${claim.isDepreciationRecoverable ? 'recoverable' : 'not recoverable'}`}
          amount={negateAmount(claim.depreciation ?? 0)}
        />
        <AmountRow
          label="Deductible"
          amount={negateAmount(claim.deductible ?? 0)}
        />
        <AmountRow isTotal label="First check" amount={amounts.firstCheck} />
        <AmountRow
          label="Approved supplements"
          amount={amounts.supplementTotal}
        />
        <AmountRow label="Carrier pays in all" amount={amounts.carrierShare} />
        <AmountRow label="Checks received" amount={amounts.checkTotal} />
      </Card>
    </>
  );
};

export default ClaimAmountsCards;
