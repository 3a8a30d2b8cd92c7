// The work that a quote covers. `sections` comes from presentQuote.
import Card from '../common/Card';
import LabeledValue from '../common/LabeledValue';
import Text from '../common/Text';

const QuoteScopeCard = ({ notes, sections }) =>
  notes || sections.length > 0 ? (
    <Card title="Scope of work">
      {notes ? <Text>{notes}</Text> : null}
      {sections.map(({ name, detail }, index) => (
        <LabeledValue key={index} label={name} value={detail} />
      ))}
    </Card>
  ) : null;

export default QuoteScopeCard;
