// The roof's measurements: one footprint, several sections, or none for a repair.
import { useFormikContext } from 'formik';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { tryValidateInput } from '../../../domain/validation';
import { roofSchema, sectionSchema } from '../../../domain/quoteRoof';
import { spacing } from '../../constants/theme';
import { chooseOption } from '../../services/feedback';
import Button from '../common/Button';
import Card from '../common/Card';
import Text from '../common/Text';
import { memoizeOnFields } from '../forms/memoizeOnFields';
import TextField from '../forms/TextField';
import SectionsField from './SectionsField';
import SquaresSummary from './SquaresSummary';

const KIND_OPTIONS = [
  { value: 'simple', label: 'One roof', detail: 'A footprint and a pitch' },
  {
    value: 'sections',
    label: 'Several sections',
    detail: 'Each with its own size and pitch',
  },
  { value: 'repair', label: 'Repair only', detail: 'Line items and no roof' },
];
const FIELDS_BY_KIND = {
  simple: [
    { name: 'footprintSqft', label: 'Footprint', suffix: 'sq ft', width: 120 },
    { name: 'pitchRise', label: 'Pitch', suffix: '/12', width: 78 },
    { name: 'wastePct', label: 'Waste', suffix: '%', width: 74 },
  ],
  sections: [{ name: 'wastePct', label: 'Waste', suffix: '%', width: 74 }],
};

const RoofCard = () => {
  const { values, setValues } = useFormikContext();
  const { fontScale } = useWindowDimensions();
  const kindLabel = KIND_OPTIONS.find(
    ({ value }) => value === values.kind,
  ).label;

  const chooseKind = async () => {
    const kind = await chooseOption({
      title: 'What are you quoting?',
      options: KIND_OPTIONS,
      selectedValue: values.kind,
    });
    if (kind === 'sections' && values.sections.length === 0) {
      const mainSection = {
        ...sectionSchema.getDefault(),
        name: 'Main roof',
        areaSqft: values.footprintSqft,
        pitchRise: values.pitchRise,
      };
      setValues(current => ({ ...current, kind, sections: [mainSection] }));
    } else if (kind) {
      setValues(current => ({ ...current, kind }));
    }
  };

  return (
    <Card
      title="Roof"
      action={
        <Button
          label={kindLabel}
          aria-label={`Quote type: ${kindLabel}`}
          icon="chevron-down"
          variant="text"
          onPress={chooseKind}
          style={styles.kindButton}
        />
      }
    >
      {values.kind === 'sections' && <SectionsField />}
      {values.kind === 'repair' ? (
        <Text variant="secondary">A repair is priced by its line items.</Text>
      ) : (
        <>
          <View style={styles.fields}>
            {FIELDS_BY_KIND[values.kind].map(({ width, ...fieldProps }) => (
              <View
                key={fieldProps.name}
                style={[styles.field, { flexBasis: width * fontScale }]}
              >
                <TextField kind="integer" {...fieldProps} />
              </View>
            ))}
          </View>
          <SquaresSummary roof={tryValidateInput(roofSchema, values).value} />
        </>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  kindButton: { flexDirection: 'row-reverse', gap: spacing.xs },
  fields: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  field: { flexGrow: 1, flexShrink: 1 },
});

export default memoizeOnFields(RoofCard, Object.keys(roofSchema.fields));
