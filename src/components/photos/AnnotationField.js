// The `annotations` field of the enclosing form: drag on the photo to draw an arrow or a circle.
import { useField } from 'formik';
import round from 'lodash-es/round.js';
import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer } from 'react-native-zoom-toolkit';
import { ANNOTATION_KIND_LABELS } from '../../../domain/photoAnnotations';
import { radii, spacing } from '../../constants/theme';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { toOptions } from '../../utils/toOptions';
import DrawingSurface from '../common/DrawingSurface';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import SegmentedControl from '../common/SegmentedControl';
import Text from '../common/Text';
import PhotoImage from './PhotoImage';

const MAX_WINDOW_HEIGHT_FRACTION = 0.48;
const MIN_DRAG_FRACTION = 0.02;
const HINTS = {
  arrow: 'Drag toward what you want to point at.',
  circle: 'Touch the spot and drag outward.',
};

/** Returns no annotation for a tap, and one for a drag. */
const toAnnotations = (kind, points) => {
  const start = points[0];
  const end = points.at(-1);
  return start &&
    Math.hypot(end.x - start.x, end.y - start.y) >= MIN_DRAG_FRACTION
    ? [
        {
          kind,
          x1: round(start.x, 4),
          y1: round(start.y, 4),
          x2: round(end.x, 4),
          y2: round(end.y, 4),
        },
      ]
    : [];
};

const AnnotationField = ({ photo }) => {
  const [{ value: annotations }, { error }, { setValue }] =
    useField('annotations');
  const [kind, setKind] = useState('arrow');
  const [size, onLayout] = useLayoutSize();
  const maxHeight = useWindowDimensions().height * MAX_WINDOW_HEIGHT_FRACTION;
  const appendStroke = points => [
    ...annotations,
    ...toAnnotations(kind, points),
  ];

  return (
    <View onLayout={onLayout} style={styles.field}>
      {size && (
        <DrawingSurface
          label="Photo to draw on"
          onStroke={points => setValue(appendStroke(points))}
          style={[
            styles.surface,
            fitContainer(photo.width / photo.height, {
              width: size.width,
              height: maxHeight,
            }),
          ]}
        >
          {points => (
            <PhotoImage
              size="full"
              photo={{ ...photo, annotations: appendStroke(points) }}
            />
          )}
        </DrawingSurface>
      )}
      <Row>
        <View style={styles.fill}>
          <SegmentedControl
            label="Draw"
            value={kind}
            options={toOptions(ANNOTATION_KIND_LABELS)}
            onChange={setKind}
          />
        </View>
        <IconButton
          icon="undo"
          label="Undo"
          color="action"
          disabled={annotations.length === 0}
          onPress={() => setValue(annotations.slice(0, -1))}
        />
      </Row>
      <Text
        aria-live="polite"
        variant="secondary"
        color={error ? 'danger' : 'secondary'}
      >
        {error ?? HINTS[kind]}
      </Text>
    </View>
  );
};

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  surface: {
    alignSelf: 'center',
    overflow: 'hidden',
    borderRadius: radii.field,
  },
  fill: { flex: 1 },
});

export default AnnotationField;
