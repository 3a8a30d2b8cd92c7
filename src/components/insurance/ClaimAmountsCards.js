// What the carrier and the homeowner each still owe, and how the carrier's share adds up.
import { calculateClaim } from '../../../domain/insuranceClaims';
import { isPositive, negateAmount } from '../../../domain/jobLedger';
import { formatMoney } from '../../../domain/numbers';
import AmountStat from '../billing/AmountStat';
import AmountRow from '../common/AmountRow';
import Card from '../common/Card';
import Notice from '../common/Notice';
import Row from '../common/Row';
import Text from '../common/Text';

const ClaimAmountsCards = ({ claim, jobs }) => {
  const amounts = calculateClaim(claim, jobs);
  return (
    <>
      <Card>
        <Row wraps gap="md">
          <AmountStat label="Carrier owes" amount={amounts.carrierOwes} />
          <AmountStat label="Homeowner owes" amount={amounts.homeownerOwes} />
        </Row>
        <Text variant="secondary">
          {jobs.length > 0
            ? 'The homeowner owes the rest of the job’s balance, including carrier checks they haven’t handed over.'
            : 'Until a quote is accepted, the homeowner’s part is the deductible and any depreciation that isn’t recoverable.'}
        </Text>
      </Card>
      {isPositive(amounts.carrierExcess) && (
        <Notice
          message={`The carrier owes ${formatMoney(amounts.carrierExcess)} more than the job’s balance. That part isn’t owed to you: it goes to the homeowner, or the carrier pays less.`}
        />
      )}
      {isPositive(amounts.contractShortfall) && (
        <Notice
          tone="amber"
          icon="alert-outline"
          message={`The contract is ${formatMoney(amounts.contractShortfall)} less than the claim, which lowers the homeowner’s part. Add approved work as a change order: some states forbid waiving a deductible.`}
        />
      )}
      <Card title="Carrier’s figures">
        <AmountRow label="Replacement cost" amount={claim.replacementCost} />
        <AmountRow
          label="Depreciation"
          amount={negateAmount(claim.depreciation ?? 0)}
        />
        <AmountRow
          label="Deductible"
          amount={negateAmount(claim.deductible ?? 0)}
        />
        <AmountRow isTotal label="First check" amount={amounts.firstCheck} />
        {claim.isDepreciationRecoverable && (
          <AmountRow
            label="Depreciation, once the work is done"
            amount={claim.depreciation ?? 0}
          />
        )}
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
