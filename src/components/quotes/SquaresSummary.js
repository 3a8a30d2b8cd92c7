// The squares that the measurements give. `roof` is null until they are valid.
import { StyleSheet } from 'react-native';
import {
  calculateSquares,
  formatPitchMultiplier,
} from '../../../domain/quoteSquares';
import { colors, radii, spacing, TOUCH_TARGET } from '../../constants/theme';
import Row from '../common/Row';
import Text from '../common/Text';
import PitchDiagram from './PitchDiagram';

const SquaresSummary = ({ roof }) => (
  <Row wraps style={styles.summary}>
    {!roof && <Text variant="secondary">Squares show once it’s measured.</Text>}
    {roof?.kind === 'simple' && (
      <>
        <PitchDiagram pitchRise={roof.pitchRise} />
        <Text variant="secondary">
          × {formatPitchMultiplier(roof.pitchRise)}
        </Text>
      </>
    )}
    {roof?.kind === 'sections' && <Text variant="secondary">Whole roof</Text>}
    {roof && (
      <Text variant="strong" color="action" style={styles.squares}>
        {calculateSquares(roof)} squares
      </Text>
    )}
  </Row>
);

const styles = StyleSheet.create({
  summary: {
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    alignContent: 'center',
    borderRadius: radii.field,
    backgroundColor: colors.surfaceTint,
  },
  squares: { marginLeft: 'auto' },
});

export default SquaresSummary;
