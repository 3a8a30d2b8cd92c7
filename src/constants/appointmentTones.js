// The badge tone of each appointment type and status.
export const APPOINTMENT_TYPE_TONES = {
  inspection: 'blue',
  estimate: 'purple',
  install: 'green',
  repair: 'amber',
  follow_up: 'gray',
};

export const APPOINTMENT_STATUS_TONES = {
  scheduled: 'gray',
  en_route: 'amber',
  on_site: 'blue',
  completed: 'green',
  cancelled: 'red',
};
