// The iOS picker, which is a view and not a dialog, in a sheet with Cancel and Done.
import DateTimePicker from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Button from '../components/common/Button';
import Row from '../components/common/Row';
import Text from '../components/common/Text';
import { colors, isDarkScheme, radii, spacing } from '../constants/theme';

const DateTimeModal = ({ title, pickerProps, onPick, onClose }) => {
  const { bottom } = useSafeAreaInsets();
  const [date, setDate] = useState(pickerProps.value);
  const confirmDate = () => {
    onClose();
    onPick(date);
  };
  return (
    <Modal transparent animationType="fade" onRequestClose={onClose}>
      <View style={styles.scrim}>
        <Pressable accessible={false} onPress={onClose} style={styles.fill} />
        <View style={[styles.sheet, { paddingBottom: bottom + spacing.lg }]}>
          <Row>
            <Button label="Cancel" variant="text" onPress={onClose} />
            <Text role="heading" variant="heading" style={styles.title}>
              {title}
            </Text>
            <Button label="Done" variant="text" onPress={confirmDate} />
          </Row>
          <DateTimePicker
            {...pickerProps}
            aria-label={title}
            value={date}
            display={pickerProps.mode === 'date' ? 'inline' : 'spinner'}
            themeVariant={isDarkScheme ? 'dark' : 'light'}
            accentColor={colors.accent}
            onValueChange={(event, pickedDate) => setDate(pickedDate)}
            style={styles.picker}
          />
        </View>
      </View>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, backgroundColor: colors.scrim },
  fill: { flex: 1 },
  sheet: {
    padding: spacing.sm,
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.surface,
  },
  title: { flex: 1, textAlign: 'center' },
  picker: { alignSelf: 'center' },
});

export default DateTimeModal;
