// A failed load, with a retry.
import EmptyState from './EmptyState';

const APPEARANCE_BY_CODE = {
  unreachable: { icon: 'cloud-off-outline', title: 'You’re offline' },
  not_found: { icon: 'file-search-outline', title: 'Not available' },
};
const DEFAULT_APPEARANCE = {
  icon: 'alert-circle-outline',
  title: 'That didn’t load',
};

const ErrorState = ({ error, onRetry }) => (
  <EmptyState
    {...(APPEARANCE_BY_CODE[error.code] ?? DEFAULT_APPEARANCE)}
    message={error.message}
    actionLabel="Try again"
    onAction={onRetry}
  />
);

export default ErrorState;
