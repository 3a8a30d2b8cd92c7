// A card with the fields of signatureSchema, for the enclosing form. `notice` is printed in bold above them.
import { useField } from 'formik';
import { StyleSheet } from 'react-native';
import { SIGNATURE_CONSENT_TEXT } from '../../../domain/signatures';
import { fonts, spacing, TOUCH_TARGET } from '../../constants/theme';
import Button from '../common/Button';
import Card from '../common/Card';
import Icon from '../common/Icon';
import Text from '../common/Text';
import Touchable from '../common/Touchable';
import FieldError from '../forms/FieldError';
import TextField from '../forms/TextField';
import SignaturePad from './SignaturePad';

const SignatureFields = ({ notice }) => {
  const [{ value: strokes }, , { setValue: setStrokes }] = useField('strokes');
  const [{ value: consent }, { touched, error }, { setValue: setConsent }] =
    useField('consent');

  return (
    <Card
      title="Signature"
      action={
        <Button
          disabled={strokes.length === 0}
          label="Clear"
          aria-label="Clear signature"
          variant="text"
          onPress={() => setStrokes([])}
        />
      }
    >
      {notice ? (
        <Text variant="label" color="title" style={styles.notice}>
          {notice}
        </Text>
      ) : null}
      <TextField name="signerName" label="Full name" kind="name" />
      <SignaturePad />
      <Touchable
        role="checkbox"
        aria-label={SIGNATURE_CONSENT_TEXT}
        aria-checked={consent}
        onPress={() => setConsent(!consent)}
        style={styles.consent}
      >
        <Icon
          name={consent ? 'checkbox-marked' : 'checkbox-blank-outline'}
          size={28}
          color="action"
        />
        <Text variant="label" style={styles.consentText}>
          {SIGNATURE_CONSENT_TEXT}
        </Text>
      </Touchable>
      {touched && error ? <FieldError message={error} /> : null}
    </Card>
  );
};

const styles = StyleSheet.create({
  notice: { fontFamily: fonts.bold },
  consent: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
  },
  consentText: { flex: 1 },
});

export default SignatureFields;
