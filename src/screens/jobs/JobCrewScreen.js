// Chooses a job's crew and edits the notes that they see.
import xor from 'lodash-es/xor.js';
import { jobSchema } from '../../../domain/jobs';
import { pickChangedFields } from '../../../domain/validation';
import Avatar from '../../components/common/Avatar';
import Card from '../../components/common/Card';
import ListGroup from '../../components/common/ListGroup';
import SwitchRow from '../../components/common/SwitchRow';
import FormScreen from '../../components/forms/FormScreen';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useForm } from '../../hooks/useForm';
import { useActiveUsers, useRecordsWhere } from '../../hooks/useRecords';
import { useSubmitWrite } from '../../hooks/useWrites';

const JobCrewScreen = ({ job, navigation }) => {
  const submitWrite = useSubmitWrite();
  const inactiveCrew = useRecordsWhere('users', 'active', false).filter(user =>
    job.crewIds.includes(user.id),
  );
  const users = [...useActiveUsers(), ...inactiveCrew];
  const form = useForm({
    schema: jobSchema,
    initialValues: { crewIds: job.crewIds, notes: job.notes },
    onSubmit: async fields => {
      const changes = pickChangedFields(form.initialValues, fields);
      if (Object.keys(changes).length > 0) {
        await submitWrite('job.update', {
          id: job.id,
          changes,
          previousCrewIds: form.initialValues.crewIds,
        });
      }
      navigation.goBack();
    },
  });
  const { crewIds } = form.values;

  return (
    <FormScreen
      title="Crew"
      subtitle={job.customerName}
      form={form}
      submitLabel="Save crew"
    >
      <ListGroup caption="On this job">
        {users.map(user => (
          <SwitchRow
            key={user.id}
            leading={<Avatar name={user.name} size={36} />}
            label={user.name}
            detail={user.active ? undefined : 'No longer on the team'}
            value={crewIds.includes(user.id)}
            onChange={() =>
              form.setFieldValue('crewIds', xor(crewIds, [user.id]))
            }
          />
        ))}
      </ListGroup>
      <Card>
        <TextField
          name="notes"
          label="Notes for the crew"
          kind="multiline"
          hint="Gate code, where the dumpster goes, pets. The customer doesn’t see this."
        />
      </Card>
    </FormScreen>
  );
};

export default withJob(JobCrewScreen, 'Crew');
