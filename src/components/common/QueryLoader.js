// Calls `children(data)` once `query` has data, and shows its loading or error state until then.
import ErrorState from './ErrorState';
import LoadingState from './LoadingState';

const QueryLoader = ({ query: { data, error, refetch }, children }) => {
  if (data) {
    return children(data);
  }
  return error ? (
    <ErrorState error={error} onRetry={refetch} />
  ) : (
    <LoadingState />
  );
};

export default QueryLoader;
