// A bottom sheet of options. The Modal traps focus and handles Android's Back button.
import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect } from 'react';
import { Keyboard, Modal, Pressable, StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  MAX_PICKER_WIDTH,
  radii,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import Icon from '../common/Icon';
import ListRow from '../common/ListRow';
import Text from '../common/Text';

const ANIMATION_CONFIG = { duration: 180 };

const SheetHandle = () => <View style={styles.handle} />;

const OptionSheet = ({ title, options, selectedValue, respond }) => {
  const { top, bottom } = useSafeAreaInsets();
  const dismissSheet = () => respond(undefined);
  const isSelection = selectedValue !== undefined;
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={dismissSheet}
    >
      <GestureHandlerRootView style={styles.scrim}>
        <Pressable
          role="button"
          aria-label="Close"
          onPress={dismissSheet}
          style={StyleSheet.absoluteFill}
        />
        <View style={styles.column}>
          <BottomSheet
            enablePanDownToClose
            accessible={false}
            accessibilityRole="none"
            accessibilityLabel={null}
            animationConfigs={ANIMATION_CONFIG}
            topInset={top + TOUCH_TARGET}
            backgroundComponent={null}
            handleComponent={SheetHandle}
            onClose={dismissSheet}
            style={styles.sheet}
          >
            <BottomSheetScrollView>
              <View
                style={[styles.content, { paddingBottom: bottom + spacing.lg }]}
              >
                <Text role="heading" variant="heading" style={styles.title}>
                  {title}
                </Text>
                {options.map(
                  ({ value, label, detail, icon, isDestructive }) => (
                    <ListRow
                      key={String(value)}
                      role={isSelection ? 'radio' : 'button'}
                      aria-checked={
                        isSelection ? value === selectedValue : undefined
                      }
                      icon={icon}
                      title={label}
                      detail={detail}
                      isDestructive={isDestructive}
                      trailing={
                        value === selectedValue ? (
                          <Icon name="check" color="action" />
                        ) : null
                      }
                      onPress={() => respond(value)}
                    />
                  ),
                )}
              </View>
            </BottomSheetScrollView>
          </BottomSheet>
        </View>
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', backgroundColor: colors.scrim },
  column: {
    flex: 1,
    width: '100%',
    maxWidth: MAX_PICKER_WIDTH,
    pointerEvents: 'box-none',
  },
  sheet: {
    borderTopLeftRadius: radii.header,
    borderTopRightRadius: radii.header,
    backgroundColor: colors.surface,
  },
  handle: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    margin: spacing.md,
    borderRadius: radii.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { paddingHorizontal: spacing.xl },
  title: { marginBottom: spacing.sm },
});

export default OptionSheet;
