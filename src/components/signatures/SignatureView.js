// A finished signature with who signed and when.
import { StyleSheet, View } from 'react-native';
import { describeSignature } from '../../../domain/signatures';
import { colors, radii, spacing } from '../../constants/theme';
import { useCompany } from '../../hooks/useAccount';
import Text from '../common/Text';
import SignatureInk from './SignatureInk';

const SignatureView = ({ signature }) => {
  const { signerName, drawing, summary } = describeSignature(
    signature,
    useCompany().timeZone,
  );
  return (
    <View style={styles.container}>
      <View
        accessible
        role="img"
        aria-label={`Signature of ${signerName}`}
        style={[styles.paper, drawing && styles.drawn]}
      >
        {drawing ? (
          <SignatureInk {...drawing} />
        ) : (
          <Text variant="title" color="ink">
            /s/ {signerName}
          </Text>
        )}
      </View>
      <Text variant="secondary">{summary}</Text>
    </View>
  );
};

const styles = StyleSheet.create({
  container: { gap: spacing.xs },
  paper: {
    padding: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.field,
    backgroundColor: colors.paper,
  },
  drawn: { height: 104 },
});

export default SignatureView;
