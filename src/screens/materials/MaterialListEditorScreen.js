// Edits a job's roof lengths, quantities and added items.
import mapValues from 'lodash-es/mapValues.js';
import { useState } from 'react';
import {
  LENGTH_LABELS,
  materialListSchema,
} from '../../../domain/materialLists';
import { formatNumber } from '../../../domain/numbers';
import { pickChangedFields, validateInput } from '../../../domain/validation';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import ExtraItemFields from '../../components/materials/ExtraItemFields';
import QuantityFields from '../../components/materials/QuantityFields';
import { useForm } from '../../hooks/useForm';
import { useMaterialList } from '../../hooks/useMaterialList';
import { useSubmitWrite } from '../../hooks/useWrites';
import { getMaterialWriteId } from '../../services/writes/materialWrites';

const toFormValues = list => ({
  ...mapValues(
    LENGTH_LABELS,
    (label, name) => list[name] && formatNumber(list[name]),
  ),
  shingleColor: list.shingleColor,
  quantityOverrides: list.quantityOverrides,
  extraItems: list.extraItems.map(item => ({
    ...item,
    quantity: formatNumber(item.quantity),
  })),
});

const MaterialListEditorScreen = ({ job, navigation }) => {
  const submitWrite = useSubmitWrite();
  const { list: currentList, coverage } = useMaterialList(job);
  // The edit is based on the version that the form opened with.
  const [list] = useState(currentList);
  const form = useForm({
    schema: materialListSchema,
    initialValues: toFormValues(list),
    onSubmit: async fields => {
      const changes = pickChangedFields(
        validateInput(materialListSchema, list),
        fields,
      );
      if (Object.keys(changes).length > 0) {
        await submitWrite('materialList.update', {
          id: getMaterialWriteId(job.id),
          jobId: job.id,
          version: list.version,
          changes,
        });
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title="Edit materials"
      subtitle={job.customerName}
      form={form}
      submitLabel="Save list"
    >
      <Card title="Roof">
        <Columns minColumnWidth={96}>
          {Object.entries(LENGTH_LABELS).map(([name, label]) => (
            <TextField
              key={name}
              name={name}
              label={label}
              kind="decimal"
              suffix="ft"
            />
          ))}
        </Columns>
        <TextField
          name="shingleColor"
          label="Shingle color"
          hint={job.scope.product}
          autoCapitalize="words"
        />
      </Card>
      <QuantityFields scope={job.scope} coverage={coverage} />
      <ExtraItemFields soldItems={job.scope.lineItems} />
    </FormScreen>
  );
};

export default withJob(MaterialListEditorScreen, 'Edit materials');
