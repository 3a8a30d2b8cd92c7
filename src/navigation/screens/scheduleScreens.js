import AppointmentDetailScreen from '../../screens/appointments/AppointmentDetailScreen';
import AppointmentEditorScreen from '../../screens/appointments/AppointmentEditorScreen';
import CalendarFeedScreen from '../../screens/appointments/CalendarFeedScreen';
import InstallBookingScreen from '../../screens/appointments/InstallBookingScreen';
import PlacePinScreen from '../../screens/appointments/PlacePinScreen';
import RainDelayScreen from '../../screens/appointments/RainDelayScreen';

export const scheduleScreens = [
  {
    name: 'AppointmentEditor',
    path: 'appointments/form',
    component: AppointmentEditorScreen,
  },
  {
    name: 'AppointmentDetail',
    path: 'appointments/:appointmentId',
    component: AppointmentDetailScreen,
  },
  {
    name: 'PlacePin',
    path: 'appointments/:appointmentId/pin',
    component: PlacePinScreen,
  },
  {
    name: 'InstallBooking',
    path: 'jobs/:jobId/installs/form',
    component: InstallBookingScreen,
  },
  {
    name: 'RainDelay',
    path: 'jobs/:jobId/installs/:installId/delay',
    component: RainDelayScreen,
  },
  {
    name: 'CalendarFeed',
    path: 'settings/calendar',
    component: CalendarFeedScreen,
  },
];
