// Books a job's crew for a run of working days.
import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';
import {
  createInstallSchema,
  getNextWorkingDate,
  listWorkingDates,
  planInstallAppointments,
  WORK_WEEK_LABELS,
} from '../../../domain/installs';
import { formatDate, toLocalDate } from '../../../domain/time';
import CrewField from '../../components/appointments/CrewField';
import TimeRangeFields from '../../components/appointments/TimeRangeFields';
import TimeZoneNotice from '../../components/appointments/TimeZoneNotice';
import Badge from '../../components/common/Badge';
import Card from '../../components/common/Card';
import Columns from '../../components/common/Columns';
import Row from '../../components/common/Row';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import TextField from '../../components/forms/TextField';
import { withJob } from '../../components/jobs/withRecord';
import { useCompany } from '../../hooks/useAccount';
import { useOfferVisitUpdate } from '../../hooks/useAppointmentOffers';
import { useForm } from '../../hooks/useForm';
import { useLocalContact } from '../../hooks/useLocalContact';
import { useActiveUsers } from '../../hooks/useRecords';
import { useSubmitBooking } from '../../hooks/useSubmitBooking';
import { createId } from '../../utils/createId';
import { toOptions } from '../../utils/toOptions';

const TITLE = 'Book install';

const InstallBookingScreen = ({ job }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const { contact } = useLocalContact({ jobId: job.id });
  const activeUserIds = useActiveUsers().map(user => user.id);
  const submitBooking = useSubmitBooking();
  const offerVisitUpdate = useOfferVisitUpdate();
  const schema = useMemo(() => createInstallSchema(timeZone), [timeZone]);

  const form = useForm({
    schema,
    initialValues: {
      date: getNextWorkingDate(toLocalDate(new Date(), timeZone), 'mon_fri'),
      dayCount: '2',
      workWeek: 'mon_fri',
      startTime: '07:00',
      endTime: '17:00',
      crewIds: activeUserIds.filter(id => job.crewIds.includes(id)),
      notes: '',
    },
    onSubmit: async fields => {
      const install = {
        ...fields,
        id: createId(),
        jobId: job.id,
        timeZone,
      };
      const appointments = planInstallAppointments(install, timeZone);
      if (await submitBooking('install.book', install, appointments)) {
        navigation.goBack();
        await offerVisitUpdate('booked', {
          ...appointments[0],
          ...contact,
          canMessage: true,
        });
      }
    },
  });

  const datesSchema = schema.pick(['date', 'dayCount', 'workWeek']);
  const dates = datesSchema.isValidSync(form.values)
    ? listWorkingDates(datesSchema.cast(form.values))
    : [];

  return (
    <FormScreen
      title={TITLE}
      subtitle={job.customerName}
      form={form}
      submitLabel="Book the crew"
    >
      <TimeZoneNotice />
      <Card>
        <Columns>
          <DateTimeField name="date" label="First day" />
          <TextField name="dayCount" label="Days" kind="integer" />
        </Columns>
        <SegmentedField
          name="workWeek"
          label="Working days"
          options={toOptions(WORK_WEEK_LABELS)}
        />
        <Row wraps gap="xs">
          {dates.map(date => (
            <Badge
              key={date}
              tone="green"
              label={formatDate(date, 'ddd, MMM D')}
            />
          ))}
        </Row>
        <TimeRangeFields />
      </Card>
      <Card>
        <CrewField />
      </Card>
      <Card>
        <TextField name="notes" label="Notes" kind="multiline" />
      </Card>
    </FormScreen>
  );
};

export default withJob(InstallBookingScreen, TITLE);
