// The frame of a pushed screen: white bar with Back, offline bar, content, and a fixed `footer`
// that stays above the keyboard.
import { useNavigation } from '@react-navigation/native';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  MAX_HEADER_FONT_SCALE,
  spacing,
  TOUCH_TARGET,
} from '../../constants/theme';
import { useKeyboardVisible } from '../../hooks/useKeyboardVisible';
import { usePane } from '../../hooks/usePane';
import IconButton from '../common/IconButton';
import Row from '../common/Row';
import Text from '../common/Text';
import SlowCallSpinner from '../sync/SlowCallSpinner';
import SyncStatusBar from '../sync/SyncStatusBar';
import ScreenFooter from './ScreenFooter';
import ScrollBody from './ScrollBody';

const StackScreen = ({
  title,
  subtitle,
  actions,
  footer,
  isScrollable = true,
  scrollViewRef,
  children,
}) => {
  const navigation = useNavigation();
  const pane = usePane();
  const { top, bottom } = useSafeAreaInsets();
  const bottomInset = useKeyboardVisible() ? 0 : bottom;
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <Row gap="xs" style={[styles.header, { paddingTop: top + spacing.sm }]}>
        {pane === 'list' ? (
          <View style={styles.titleInset} />
        ) : (
          <IconButton
            icon="arrow-left"
            label="Back"
            onPress={navigation.goBack}
          />
        )}
        <View style={styles.fill}>
          <Text
            role="heading"
            variant="heading"
            maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            numberOfLines={2}
          >
            {title}
          </Text>
          {subtitle ? (
            <Text
              variant="secondary"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              numberOfLines={1}
            >
              {subtitle}
            </Text>
          ) : null}
        </View>
        <SlowCallSpinner color="action" />
        {actions}
      </Row>
      {pane !== 'detail' && <SyncStatusBar />}
      {isScrollable ? (
        <ScrollBody ref={scrollViewRef} bottomInset={footer ? 0 : bottomInset}>
          {children}
        </ScrollBody>
      ) : (
        <View style={styles.fill}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter bottomInset={bottomInset}>{footer}</ScreenFooter>
      ) : null}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    paddingLeft: spacing.xs,
    paddingRight: spacing.md,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
    backgroundColor: colors.surface,
  },
  titleInset: { width: spacing.sm, height: TOUCH_TARGET },
  fill: { flex: 1 },
});

export default StackScreen;
