// Moves an appointment to its next status.
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import Button from '../common/Button';

const DOUBLE_TAP_WINDOW_MS = 600;
const NEXT_STEPS = {
  scheduled: { status: 'en_route', label: 'On my way', icon: 'car-pickup' },
  en_route: {
    status: 'on_site',
    label: 'I’m on site',
    icon: 'home-map-marker',
  },
  on_site: { status: 'completed', label: 'Mark completed', icon: 'check' },
  cancelled: {
    status: 'scheduled',
    label: 'Put back on the schedule',
    icon: 'restore',
  },
};

/** `status` must not be 'completed'. */
const NextStepButton = ({ status, onChangeStatus }) => {
  const nextStep = NEXT_STEPS[status];
  // The following step appears under the same thumb, so a double tap would take two steps.
  const hasJustChanged =
    useDebouncedValue(status, DOUBLE_TAP_WINDOW_MS) !== status;
  return (
    <Button
      label={nextStep.label}
      icon={nextStep.icon}
      disabled={hasJustChanged}
      onPress={() => onChangeStatus(nextStep.status)}
    />
  );
};

export default NextStepButton;
