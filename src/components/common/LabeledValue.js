// A gray label over its value, as on detail screens.
import { View } from 'react-native';
import Text from './Text';

const LabeledValue = ({ label, value }) => (
  <View>
    <Text variant="secondary">{label}</Text>
    <Text variant="strong" selectable>
      {value}
    </Text>
  </View>
);

export default LabeledValue;
