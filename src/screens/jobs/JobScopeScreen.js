// What was sold, as it stood when the quote was accepted.
import { presentJobScope } from '../../../domain/jobScope';
import MoneyRow from '../../components/billing/MoneyRow';
import AmountRow from '../../components/common/AmountRow';
import Card from '../../components/common/Card';
import LabeledValue from '../../components/common/LabeledValue';
import Text from '../../components/common/Text';
import { withJob } from '../../components/jobs/withRecord';
import StackScreen from '../../components/layout/StackScreen';

const JobScopeScreen = ({ job }) => {
  const { roofFacts, lines, totalRows } = presentJobScope(job.scope);
  return (
    <StackScreen title="Scope sold" subtitle={job.customerName}>
      {roofFacts.length > 0 && (
        <Card title="Roof">
          {roofFacts.map((fact, index) => (
            <LabeledValue key={index} {...fact} />
          ))}
        </Card>
      )}
      {job.scope.notes ? (
        <Card title="Scope of work">
          <Text selectable>{job.scope.notes}</Text>
        </Card>
      ) : null}
      <Card title={`Quote ${job.scope.quoteNumber ?? ''}`}>
        {lines.map((line, index) => (
          <MoneyRow key={index} {...line} />
        ))}
        {totalRows.map(row => (
          <AmountRow key={row.label} {...row} />
        ))}
      </Card>
    </StackScreen>
  );
};

export default withJob(JobScopeScreen, 'Scope sold');
