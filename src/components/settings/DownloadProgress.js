// A download's progress against its estimated size.
import { StyleSheet, View } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { formatByteCount } from '../../utils/formatByteCount';
import Text from '../common/Text';

// The total is an estimate, so the bar stays short of full until the download ends.
const MAX_PERCENT = 95;

const DownloadProgress = ({ receivedBytes, estimatedBytes }) => {
  const percent = Math.min(
    MAX_PERCENT,
    Math.round((100 * receivedBytes) / estimatedBytes),
  );
  return (
    <>
      <Text variant="label">
        {formatByteCount(receivedBytes)} downloaded. Keep the app open.
      </Text>
      <View
        role="progressbar"
        aria-label="Download"
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        style={styles.track}
      >
        <View style={[styles.fill, { width: `${percent}%` }]} />
      </View>
    </>
  );
};

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.border,
  },
  fill: { height: spacing.sm, backgroundColor: colors.actionFill },
});

export default DownloadProgress;
