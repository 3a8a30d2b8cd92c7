// A link, key or snippet with a button that copies it.
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../constants/theme';
import { useCopyText } from '../../hooks/useCopyText';
import Button from '../common/Button';
import Row from '../common/Row';
import Text from '../common/Text';
import FieldFrame from '../forms/FieldFrame';

const CopyableValue = ({ label, value, hint }) => {
  const copyText = useCopyText();
  return (
    <FieldFrame label={label} hint={hint}>
      <Row style={styles.box}>
        <Text
          selectable
          variant="secondary"
          color="body"
          numberOfLines={2}
          style={styles.value}
        >
          {value}
        </Text>
        <Button
          variant="text"
          icon="content-copy"
          label="Copy"
          aria-label={`Copy ${label.toLowerCase()}`}
          onPress={() => copyText(value, `${label} copied`)}
        />
      </Row>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  box: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.field,
    backgroundColor: colors.surfaceMuted,
  },
  value: { flex: 1, minWidth: 0 },
});

export default CopyableValue;
