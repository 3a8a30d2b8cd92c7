// The form that adds or edits a lead or a customer.
import { useNavigation } from '@react-navigation/native';
import isEmpty from 'lodash-es/isEmpty.js';
import pick from 'lodash-es/pick.js';
import { useState } from 'react';
import { formatPhone } from '../../domain/phones';
import { pickChangedFields } from '../../domain/validation';
import { createId } from '../utils/createId';
import { useForm } from './useForm';
import { useSubmitWrite } from './useWrites';

/**
 * Edits `record` and passes the changes to `onUpdate`. Without `record`, it creates one from
 * `defaults` and passes its id to `onCreate`.
 */
export const useContactForm = ({
  schema,
  record,
  defaults,
  createWriteType,
  updateWriteType,
  onCreate,
  onUpdate,
}) => {
  const navigation = useNavigation();
  const submitWrite = useSubmitWrite();
  // Changes are measured from the values at opening, so a colleague's edit to another field survives.
  const [openingValues] = useState(() => ({
    ...schema.getDefault(),
    ...pick(record ?? defaults, Object.keys(schema.fields)),
  }));

  return useForm({
    schema,
    initialValues: {
      ...openingValues,
      phone: openingValues.phone && formatPhone(openingValues.phone),
    },
    onSubmit: async fields => {
      if (!record) {
        const id = createId();
        await submitWrite(createWriteType, { ...fields, id });
        onCreate(id);
        return;
      }
      const changes = pickChangedFields(openingValues, fields);
      if (!isEmpty(changes)) {
        await submitWrite(updateWriteType, { id: record.id, changes });
        await onUpdate?.(changes);
      }
      navigation.goBack();
    },
  });
};
