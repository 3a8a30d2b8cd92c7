// The `extraItems` of the enclosing form. Items that were sold on the quote are one tap away.
import { FieldArray, useFormikContext } from 'formik';
import { StyleSheet, View } from 'react-native';
import { formatNumber } from '../../../domain/numbers';
import { colors, spacing } from '../../constants/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Chip from '../common/Chip';
import Columns from '../common/Columns';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import TextField from '../forms/TextField';

const BLANK_ITEM = { description: '', quantity: '1', unit: '' };

const ExtraItemFields = ({ soldItems }) => {
  const { extraItems } = useFormikContext().values;
  const suggestions = soldItems.filter(
    ({ description }) =>
      !extraItems.some(item => item.description === description),
  );

  return (
    <FieldArray name="extraItems">
      {({ push, remove }) => (
        <Card title="Other items">
          {extraItems.map((item, index) => (
            <View key={index} style={styles.item}>
              <TextField
                name={`extraItems[${index}].description`}
                label={`Item ${index + 1}`}

                trailing={
                  <IconButton
                    icon="trash-can-outline"
                    label={`Remove item ${index + 1}`}
                    color="danger"
                    onPress={() => remove(index)}
                  />
                }
              />
              <Columns>
                <TextField
                  name={`extraItems[${index}].quantity`}
                  label="Quantity"
                  kind="decimal"
                />
                <TextField
                  name={`extraItems[${index}].unit`}
                  label="Unit"
                  autoCapitalize="none"
                />
              </Columns>
            </View>
          ))}
          {suggestions.length > 0 && (
            <View>
              <Text variant="secondary">From the quote</Text>
              <Row wraps style={styles.suggestions}>
                {suggestions.map(({ description, qty, unit }, index) => (
                  <Chip
                    key={index}
                    label={description}
                    aria-label={`Add ${description}`}
                    trailingIcon="plus"
                    onPress={() =>
                      push({ description, quantity: formatNumber(qty), unit })
                    }
                  />
                ))}
              </Row>
            </View>
          )}
          <Button
            label="Add item"
            icon="plus"
            variant="secondary"
            onPress={() => push(BLANK_ITEM)}
          />
        </Card>
      )}
    </FieldArray>
  );
};

const styles = StyleSheet.create({
  item: {
    gap: spacing.sm,
    paddingBottom: spacing.lg,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
  suggestions: { rowGap: 0 },
});

export default ExtraItemFields;
