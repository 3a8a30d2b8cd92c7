// How far the queued uploads of `photos` have got.
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii } from '../../constants/theme';
import { useIsOnline } from '../../hooks/useAccount';
import { formatCount } from '../../utils/formatCount';
import Button from '../common/Button';
import Notice from '../common/Notice';

/** Returns how many uploads have finished since `pendingCount` was last zero. */
const useFinishedCount = pendingCount => {
  const [batch, setBatch] = useState({ pendingCount, finishedCount: 0 });
  if (batch.pendingCount !== pendingCount) {
    const newlyFinishedCount = Math.max(0, batch.pendingCount - pendingCount);
    setBatch({
      pendingCount,
      finishedCount:
        pendingCount === 0 ? 0 : batch.finishedCount + newlyFinishedCount,
    });
  }
  return batch.finishedCount;
};

const UploadProgress = ({ photos }) => {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const countUploads = syncState =>
    photos.filter(photo => photo.fileKey && photo.syncState === syncState)
      .length;
  const pendingCount = countUploads('pending');
  const failedCount = countUploads('failed');
  const finishedCount = useFinishedCount(pendingCount);
  const totalCount = finishedCount + pendingCount;

  if (pendingCount === 0) {
    return (
      failedCount > 0 && (
        <Notice
          tone="red"
          icon="alert-circle-outline"
          message={`${formatCount(failedCount, 'photo')} didn’t upload.`}
        >
          <Button
            label="See why"
            variant="secondary"
            onPress={() => navigation.navigate('UnsentChanges')}
          />
        </Notice>
      )
    );
  }
  if (!isOnline) {
    return (
      <Notice
        icon="cloud-clock-outline"
        message={`${formatCount(pendingCount, 'photo')} will upload when you have signal.`}
      />
    );
  }
  return (
    <Notice
      icon="cloud-upload-outline"
      message={`Uploading ${finishedCount + 1} of ${totalCount}`}
    >
      <View
        role="progressbar"
        aria-label="Photo upload"
        aria-valuemin={0}
        aria-valuemax={totalCount}
        aria-valuenow={finishedCount}
        style={styles.track}
      >
        <View
          style={[
            styles.bar,
            { width: `${(100 * finishedCount) / totalCount}%` },
          ]}
        />
      </View>
    </Notice>
  );
};

const styles = StyleSheet.create({
  track: {
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surface,
  },
  bar: { height: 6, backgroundColor: colors.accent },
});

export default UploadProgress;
