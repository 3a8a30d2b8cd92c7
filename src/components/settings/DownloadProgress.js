// A download's progress against its estimated size.
import { formatByteCount } from '../../utils/formatByteCount';
import ProgressBar from '../common/ProgressBar';
import Text from '../common/Text';

// The total is an estimate, so the bar stays short of full until the download ends.
const MAX_FRACTION = 0.95;

const DownloadProgress = ({ receivedBytes, estimatedBytes }) => (
  <>
    <Text variant="label">
      {formatByteCount(receivedBytes)} downloaded. Keep the app open.
    </Text>
    <ProgressBar
      label="Download"
      fraction={Math.min(MAX_FRACTION, receivedBytes / estimatedBytes)}
    />
  </>
);

export default DownloadProgress;
