// What a lead needs done, and any website answers that match none of its fields.
import { View } from 'react-native';
import { describeField } from '../../../domain/leadDetails';
import Card from '../common/Card';
import Columns from '../common/Columns';
import LabeledValue from '../common/LabeledValue';
import Text from '../common/Text';

const PROJECT_FIELDS = [
  'roofType',
  'urgency',
  'stormDamage',
  'insuranceClaim',
  'footprintSqft',
];

const LeadProjectCard = ({ lead }) => {
  const notes = lead.notes ? [{ label: 'Notes', value: lead.notes }] : [];
  return (
    <Card title="Project">
      {lead.issue ? <Text selectable>{lead.issue}</Text> : null}
      <Columns>
        {PROJECT_FIELDS.map(field => (
          <LabeledValue key={field} {...describeField(field, lead[field])} />
        ))}
      </Columns>
      {[...lead.otherAnswers, ...notes].map(({ label, value }, index) => (
        <View key={index}>
          <Text variant="secondary">{label}</Text>
          <Text selectable>{value}</Text>
        </View>
      ))}
    </Card>
  );
};

export default LeadProjectCard;
