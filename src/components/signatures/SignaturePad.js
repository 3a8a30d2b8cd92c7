// The `strokes` field of the enclosing form: a pad to sign with a finger.
import { useField } from 'formik';
import { StyleSheet, View } from 'react-native';
import { buildSignaturePath, SIGNATURE_PAD } from '../../../domain/signatures';
import { colors, radii, spacing } from '../../constants/theme';
import DrawingSurface from '../common/DrawingSurface';
import FieldFrame from '../forms/FieldFrame';
import SignatureInk from './SignatureInk';

const { width, height } = SIGNATURE_PAD;

const toStroke = points =>
  points.flatMap(({ x, y }) => [Math.round(x * width), Math.round(y * height)]);

const SignaturePad = () => {
  const [{ value: strokes }, { touched, error }, { setValue }] =
    useField('strokes');
  const appendStroke = points =>
    points.length > 0 ? [...strokes, toStroke(points)] : strokes;

  return (
    <FieldFrame
      label="Sign with your finger"
      hint="Or leave this blank to sign with your typed name."
      error={touched ? error : undefined}
    >
      <DrawingSurface
        label="Signature pad"
        onStroke={points => setValue(appendStroke(points))}
        style={styles.pad}
      >
        {points => (
          <>
            <View style={styles.baseline} />
            <SignatureInk
              path={buildSignaturePath(appendStroke(points))}
              viewBox={`0 0 ${width} ${height}`}
            />
          </>
        )}
      </DrawingSurface>
    </FieldFrame>
  );
};

const styles = StyleSheet.create({
  pad: {
    width: '100%',
    maxWidth: width,
    aspectRatio: width / height,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    borderRadius: radii.field,
    backgroundColor: colors.paper,
  },
  baseline: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    bottom: '22%',
    height: 1,
    backgroundColor: colors.fieldBorder,
  },
});

export default SignaturePad;
