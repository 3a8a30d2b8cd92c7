// Filters site photos by stage, with a count for each. A null `stage` shows all.
import countBy from 'lodash-es/countBy.js';
import { ScrollView, StyleSheet } from 'react-native';
import { PHOTO_STAGE_LABELS } from '../../../domain/photos';
import { spacing } from '../../constants/theme';
import { toOptions } from '../../utils/toOptions';
import Chip from '../common/Chip';

const STAGE_OPTIONS = [
  { value: null, label: 'All' },
  ...toOptions(PHOTO_STAGE_LABELS),
];

const PhotoStageChips = ({ photos, stage, onChange }) => {
  const countsByStage = countBy(photos, 'stage');
  return (
    <ScrollView
      horizontal
      role="radiogroup"
      aria-label="Stage"
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {STAGE_OPTIONS.map(({ value, label }) => {
        const count = value ? countsByStage[value] : photos.length;
        return (
          <Chip
            key={label}
            role="radio"
            aria-checked={value === stage}
            label={count ? `${label} (${count})` : label}
            isActive={value === stage}
            onPress={() => onChange(value)}
          />
        );
      })}
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});

export default PhotoStageChips;
