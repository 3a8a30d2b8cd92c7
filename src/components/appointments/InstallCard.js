// A job's install days, with booking and Rain delay.
import { useNavigation } from '@react-navigation/native';
import groupBy from 'lodash-es/groupBy.js';
import { Fragment } from 'react';
import { View } from 'react-native';
import { isAppointmentOpen } from '../../../domain/appointments';
import { groupByStartDate } from '../../../domain/installs';
import { useCompany } from '../../hooks/useAccount';
import { useAppointmentsOf } from '../../hooks/useAppointments';
import Button from '../common/Button';
import Card from '../common/Card';
import AppointmentLoadStatus from './AppointmentLoadStatus';
import InstallActions from './InstallActions';
import InstallDayRow from './InstallDayRow';

const InstallCard = ({ job }) => {
  const navigation = useNavigation();
  const { timeZone } = useCompany();
  const result = useAppointmentsOf('jobId', job.id);
  const installs = Object.entries(
    groupBy(
      result.appointments.filter(
        ({ installId, status }) => installId && status !== 'cancelled',
      ),
      'installId',
    ),
  );

  return (
    <Card
      title="Install"
      action={
        job.status !== 'cancelled' && (
          <Button
            variant="text"
            icon="plus"
            label={installs.length > 0 ? 'Book more days' : 'Book install'}
            onPress={() =>
              navigation.navigate('InstallBooking', { jobId: job.id })
            }
          />
        )
      }
    >
      {installs.map(([installId, appointments]) => (
        <Fragment key={installId}>
          <View>
            {groupByStartDate(appointments, timeZone).map((day, index) => (
              <InstallDayRow key={day.date} day={day} dayNumber={index + 1} />
            ))}
          </View>
          {appointments.some(isAppointmentOpen) && (
            <InstallActions
              openAppointments={appointments.filter(isAppointmentOpen)}
            />
          )}
        </Fragment>
      ))}
      <AppointmentLoadStatus
        result={result}
        isEmpty={installs.length === 0}
        emptyMessage="Book the crew for all the days in one step."
      />
    </Card>
  );
};

export default InstallCard;
