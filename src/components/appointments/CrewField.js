// The `crewIds` field of the enclosing form: a switch per person.
import { useField } from 'formik';
import xor from 'lodash-es/xor.js';
import { useFirstRows } from '../../hooks/useFirstRows';
import { useActiveUsers } from '../../hooks/useRecords';
import Avatar from '../common/Avatar';
import SwitchRow from '../common/SwitchRow';
import FieldFrame from '../forms/FieldFrame';

const FIRST_FRAME_ROW_COUNT = 6;

const CrewField = () => {
  const [{ value: crewIds }, { touched, error }, { setValue }] =
    useField('crewIds');
  const users = useFirstRows(useActiveUsers(), FIRST_FRAME_ROW_COUNT);
  return (
    <FieldFrame label="Crew" error={touched ? error : undefined}>
      {users.map(({ id, name }) => (
        <SwitchRow
          key={id}
          label={name}
          leading={<Avatar name={name} size={36} />}
          value={crewIds.includes(id)}
          onChange={() => setValue(xor(crewIds, [id]))}
        />
      ))}
    </FieldFrame>
  );
};

export default CrewField;
