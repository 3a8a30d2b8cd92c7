// The frame of a signed-out screen: a white page with the mark and a large heading.
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { colors, spacing } from '../../constants/theme';
import { useRevealFocusedField } from '../../hooks/useRevealFocusedField';
import BrandMark from '../common/BrandMark';
import Text from '../common/Text';

const AuthFrame = ({ title, message, children }) => {
  const scrollViewRef = useRevealFocusedField();
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <SafeAreaView style={styles.screen}>
        <ScrollView
          ref={scrollViewRef}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.content}
        >
          <BrandMark />
          <View style={styles.heading}>
            <Text role="heading" variant="display">
              {title}
            </Text>
            {message ? <Text color="secondary">{message}</Text> : null}
          </View>
          {children}
        </ScrollView>
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.surface },
  content: {
    width: '100%',
    maxWidth: 440,
    alignSelf: 'center',
    padding: spacing.xl,
    paddingTop: 2 * spacing.xl,
    gap: spacing.lg,
  },
  heading: { gap: spacing.xs },
});

export default AuthFrame;
