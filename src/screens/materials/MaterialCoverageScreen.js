// The owner's figures for how far one pack of each material goes.
import mapValues from 'lodash-es/mapValues.js';
import {
  coverageSchema,
  DEFAULT_COVERAGE,
} from '../../../domain/materialCoverage';
import { formatNumber } from '../../../domain/numbers';
import { pickChangedFields, validateInput } from '../../../domain/validation';
import Button from '../../components/common/Button';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Text from '../../components/common/Text';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { useForm } from '../../hooks/useForm';
import { useCoverage } from '../../hooks/useMaterialList';
import { useOnlineCall } from '../../hooks/useWrites';
import { showToast } from '../../services/feedback';
import { saveCoverage } from '../../services/materialService';

const FIELDS_BY_CARD_TITLE = {
  Shingles: [
    { name: 'bundlesPerSquare', label: 'Bundles per square' },
    { name: 'starterBundleFt', label: 'Starter bundle', suffix: 'ft' },
    { name: 'capBundleFt', label: 'Ridge cap bundle', suffix: 'ft' },
  ],
  Underlayment: [
    {
      name: 'underlaymentRollSquares',
      label: 'Underlayment roll',
      suffix: 'squares',
    },
    { name: 'iceAndWaterRollFt', label: 'Ice and water roll', suffix: 'ft' },
    {
      name: 'iceAndWaterEaveRowCount',
      label: 'Ice and water rows at the eaves',
      kind: 'integer',
      hint: 'Enter 0 to use it in valleys only.',
    },
  ],
  'Drip edge': [
    { name: 'dripEdgePieceFt', label: 'Piece length', suffix: 'ft' },
    { name: 'dripEdgeLapIn', label: 'Lap', suffix: 'in' },
  ],
  Nails: [
    { name: 'nailsPerSquare', label: 'Nails per square', kind: 'integer' },
    { name: 'nailsPerBox', label: 'Nails per box', kind: 'integer' },
  ],
};

const toFormValues = coverage =>
  mapValues(DEFAULT_COVERAGE, (defaultValue, name) =>
    formatNumber(coverage[name]),
  );

const MaterialCoverageScreen = ({ navigation }) => {
  const callOnline = useOnlineCall();
  const form = useForm({
    schema: coverageSchema,
    initialValues: toFormValues(useCoverage()),
    onSubmit: async fields => {
      await callOnline(
        saveCoverage,
        pickChangedFields(
          validateInput(coverageSchema, form.initialValues),
          fields,
        ),
      );
      showToast('Coverage saved');
      navigation.goBack();
    },
  });

  return (
    <FormScreen title="Material coverage" form={form}>
      <Text variant="secondary">
        Material lists use these figures and round up to whole packs. Lists
        already sent to a supplier don’t change.
      </Text>
      {Object.entries(FIELDS_BY_CARD_TITLE).map(([title, fields]) => (
        <Card key={title} title={title}>
          <Columns>
            {fields.map(field => (
              <TextField key={field.name} kind="decimal" {...field} />
            ))}
          </Columns>
        </Card>
      ))}
      <Button
        label="Use the standard figures"
        variant="text"
        onPress={() => form.setValues(toFormValues(DEFAULT_COVERAGE))}
      />
    </FormScreen>
  );
};

export default MaterialCoverageScreen;
