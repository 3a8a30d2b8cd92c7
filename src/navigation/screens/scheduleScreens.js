export const scheduleScreens = [
  {
    name: 'AppointmentEditor',
    path: 'appointments/form',
    getComponent: () =>
      require('../../screens/appointments/AppointmentEditorScreen').default,
  },
  {
    name: 'AppointmentDetail',
    path: 'appointments/:appointmentId',
    getComponent: () =>
      require('../../screens/appointments/AppointmentDetailScreen').default,
  },
  {
    name: 'PlacePin',
    path: 'appointments/:appointmentId/pin',
    getComponent: () =>
      require('../../screens/appointments/PlacePinScreen').default,
  },
  {
    name: 'InstallBooking',
    path: 'jobs/:jobId/installs/form',
    getComponent: () =>
      require('../../screens/appointments/InstallBookingScreen').default,
  },
  {
    name: 'RainDelay',
    path: 'jobs/:jobId/installs/:installId/delay',
    getComponent: () =>
      require('../../screens/appointments/RainDelayScreen').default,
  },
  {
    name: 'CalendarFeed',
    path: 'settings/calendar',
    getComponent: () =>
      require('../../screens/appointments/CalendarFeedScreen').default,
  },
];
