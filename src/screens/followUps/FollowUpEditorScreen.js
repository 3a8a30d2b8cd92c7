// Sets a follow-up's time, note and assignee.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { canSeeJob, canSeeLead } from '../../../domain/access';
import { followUpFormSchema, getMorningAfter } from '../../../domain/followUps';
import { toLocalTime } from '../../../domain/scheduleTimes';
import { toInstant, toLocalDate } from '../../../domain/time';
import { pickChangedFields } from '../../../domain/validation';
import TimeZoneNotice from '../../components/appointments/TimeZoneNotice';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SelectField from '../../components/forms/SelectField';
import TextField from '../../components/forms/TextField';
import RecordLoader from '../../components/layout/RecordLoader';
import { useAccount, useCompany } from '../../hooks/useAccount';
import { useFollowUpActions } from '../../hooks/useFollowUpActions';
import { useFollowUpParent } from '../../hooks/useFollowUpParent';
import { useForm } from '../../hooks/useForm';
import { useActiveUsers, useCachedRecord } from '../../hooks/useRecords';
import { toUserOptions } from '../../utils/toOptions';

const TITLE = 'Follow-up';

/** A new `followUp` has no `id`. */
const FollowUpEditor = ({ followUp }) => {
  const navigation = useNavigation();
  const { userId } = useAccount();
  const { timeZone } = useCompany();
  const { createFollowUp, updateFollowUp } = useFollowUpActions();
  const parent = useFollowUpParent(followUp);
  const job = useCachedRecord('jobs', followUp.jobId);
  const lead = useCachedRecord('leads', followUp.leadId);
  const [original] = useState(() => ({
    note: '',
    assigneeId: userId,
    dueAt: getMorningAfter(new Date(), 1, timeZone),
    ...followUp,
  }));

  const canBeAssigned = user =>
    user.id === original.assigneeId ||
    (job ? canSeeJob(user, job) : lead && canSeeLead(user, lead));
  const assigneeOptions = toUserOptions(useActiveUsers().filter(canBeAssigned));

  const form = useForm({
    schema: followUpFormSchema,
    initialValues: {
      date: toLocalDate(original.dueAt, timeZone),
      time: toLocalTime(original.dueAt, timeZone),
      note: original.note,
      assigneeId: original.assigneeId,
    },
    onSubmit: async ({ date, time, ...details }) => {
      const fields = { ...details, dueAt: toInstant(date, time, timeZone) };
      if (followUp.id) {
        await updateFollowUp(followUp.id, pickChangedFields(original, fields));
      } else {
        await createFollowUp({ ...followUp, ...parent, ...fields });
      }
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      title={TITLE}
      subtitle={followUp.contactName ?? parent?.contactName}
      form={form}
      submitLabel="Save follow-up"
    >
      <TimeZoneNotice />
      <Card>
        <Columns>
          <DateTimeField name="date" label="Date" />
          <DateTimeField name="time" label="Time" mode="time" />
        </Columns>
        <TextField
          name="note"
          label="Note"
          kind="multiline"
          placeholder="Ask if the adjuster has been out"
        />
        <SelectField
          name="assigneeId"
          label="Assignee"
          options={assigneeOptions}
        />
      </Card>
    </FormScreen>
  );
};

const FollowUpEditorScreen = ({ route: { params = {} } }) =>
  params.followUpId ? (
    <RecordLoader
      collectionName="followUps"
      id={params.followUpId}
      title={TITLE}
    >
      {followUp => <FollowUpEditor followUp={followUp} />}
    </RecordLoader>
  ) : (
    <FollowUpEditor followUp={params} />
  );

export default FollowUpEditorScreen;
