// Moves the remaining days of an install.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { isAppointmentOpen } from '../../../domain/appointments';
import {
  listDelayMoves,
  planRainDelay,
  rainDelayFormSchema,
  suggestRainDelay,
} from '../../../domain/installDelays';
import { groupByStartDate, WORK_WEEK_LABELS } from '../../../domain/installs';
import { formatDate, toLocalDate } from '../../../domain/time';
import AppointmentLoadStatus from '../../components/appointments/AppointmentLoadStatus';
import RainDelayPreview from '../../components/appointments/RainDelayPreview';
import Card from '../../components/common/Card';
import DateTimeField from '../../components/forms/DateTimeField';
import FormScreen from '../../components/forms/FormScreen';
import SegmentedField from '../../components/forms/SegmentedField';
import SelectField from '../../components/forms/SelectField';
import StackScreen from '../../components/layout/StackScreen';
import { useCompany } from '../../hooks/useAccount';
import { useOfferVisitUpdate } from '../../hooks/useAppointmentOffers';
import { useAppointmentsOf } from '../../hooks/useAppointments';
import { useForm } from '../../hooks/useForm';
import { useSubmitBooking } from '../../hooks/useSubmitBooking';
import { toOptions } from '../../utils/toOptions';

const TITLE = 'Rain delay';

const RainDelay = ({ openAppointments }) => {
  // The plan stays based on the days that the user opened; the server refuses it if they have moved.
  const [appointments] = useState(openAppointments);
  const [{ jobId, installId, contactName }] = appointments;
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const submitBooking = useSubmitBooking();
  const offerVisitUpdate = useOfferVisitUpdate();
  const dates = groupByStartDate(appointments, timeZone).map(day => day.date);

  const form = useForm({
    schema: rainDelayFormSchema,
    initialValues: suggestRainDelay(dates, toLocalDate(new Date(), timeZone)),
    onSubmit: async () => {
      const at = new Date().toISOString();
      const delay = { id: installId, jobId, moves, at };
      if (await submitBooking('install.delay', delay, moves)) {
        navigation.goBack();
        await offerVisitUpdate('delayed', { ...appointments[0], ...moves[0] });
      }
    },
  });
  const movedDays = rainDelayFormSchema.isValidSync(form.values)
    ? planRainDelay(appointments, form.values, timeZone)
    : [];
  const moves = listDelayMoves(movedDays, timeZone);

  return (
    <FormScreen
      title={TITLE}
      subtitle={contactName}
      form={form}
      submitLabel="Move the days"
    >
      <Card>
        <SelectField
          name="fromDate"
          label="First day lost"
          options={dates.map(date => ({
            value: date,
            label: formatDate(date, 'dddd, MMM D'),
          }))}
          onChange={date => form.setValues(suggestRainDelay(dates, date))}
        />
        <DateTimeField
          name="resumeDate"
          label="Back to work"
          error={form.errors.resumeDate}
        />
        <SegmentedField
          name="workWeek"
          label="Working days"
          options={toOptions(WORK_WEEK_LABELS)}
        />
      </Card>
      {moves.length > 0 && (
        <RainDelayPreview movedDays={movedDays} moves={moves} />
      )}
    </FormScreen>
  );
};

const RainDelayScreen = ({ route: { params } }) => {
  const result = useAppointmentsOf('jobId', params.jobId);
  const openAppointments = result.appointments.filter(
    appointment =>
      appointment.installId === params.installId &&
      isAppointmentOpen(appointment),
  );
  return openAppointments.length > 0 ? (
    <RainDelay
      // Starts again when days outside the working set arrive.
      key={openAppointments.length}
      openAppointments={openAppointments}
    />
  ) : (
    <StackScreen title={TITLE}>
      <AppointmentLoadStatus
        isEmpty
        result={result}
        emptyMessage="This install has no days left to move."
      />
    </StackScreen>
  );
};

export default RainDelayScreen;
