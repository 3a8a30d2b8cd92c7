// Stands in for site photos that are loading or failed to load, and shows `children` otherwise.
import ErrorState from '../common/ErrorState';
import LoadingState from '../common/LoadingState';

const PhotoLoadState = ({ isLoading, error, retry, children }) => {
  if (error) {
    return <ErrorState error={error} onRetry={retry} />;
  }
  return isLoading ? <LoadingState /> : children;
};

export default PhotoLoadState;
