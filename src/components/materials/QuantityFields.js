// The standard materials of the enclosing form. Each follows the lengths until a quantity is typed over it.
import { useFormikContext } from 'formik';
import mapValues from 'lodash-es/mapValues.js';
import {
  LENGTH_LABELS,
  materialListSchema,
} from '../../../domain/materialLists';
import { calculateMaterials } from '../../../domain/materials';
import Card from '../common/Card';
import IconButton from '../common/IconButton';
import TextField from '../forms/TextField';

const readValidLengths = values =>
  mapValues(LENGTH_LABELS, (label, name) => {
    const field = materialListSchema.fields[name];
    return field.isValidSync(values[name]) ? field.cast(values[name]) : null;
  });

const QuantityFields = ({ scope, coverage }) => {
  const { values, setFieldValue } = useFormikContext();
  const { quantityOverrides } = values;
  const materials = calculateMaterials({
    scope,
    coverage,
    list: { ...readValidLengths(values), quantityOverrides },
  });

  return (
    <Card title="Quantities">
      {materials.map(
        ({ key, description, basis, quantity, calculatedQuantity, unit }) => {
          const name = `quantityOverrides.${key}`;
          const isOverridden = quantityOverrides[key] !== null;
          return (
            <TextField
              key={key}
              name={name}
              label={description}
              kind="integer"
              value={quantity}
              placeholder={calculatedQuantity}
              suffix={unit}
              hint={isOverridden ? `Works out to ${calculatedQuantity}` : basis}
              trailing={
                isOverridden && (
                  <IconButton
                    icon="restore"
                    label={`Reset ${description}`}
                    color="action"
                    onPress={() => setFieldValue(name, null)}
                  />
                )
              }
            />
          );
        },
      )}
    </Card>
  );
};

export default QuantityFields;
