// The composer's growing text field, with its photo button. It has no `maxLength`, which would
// silently cut pasted text.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import {
  colors,
  spacing,
  tones,
  TOUCH_TARGET,
  typography,
} from '../../constants/theme';
import IconButton from '../common/IconButton';

const MessageInput = ({ isNote, onAddPhotos, ...inputProps }) => {
  const [isFocused, setIsFocused] = useState(false);
  const label = isNote ? 'Note for your team' : 'Message';
  return (
    <View
      style={[styles.box, isNote && styles.note, isFocused && styles.focused]}
    >
      <IconButton
        icon="camera-outline"
        label="Add photos"
        color="secondary"
        onPress={onAddPhotos}
      />
      <TextInput
        multiline
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        maxFontSizeMultiplier={2}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={styles.input}
        {...inputProps}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  box: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    borderRadius: TOUCH_TARGET / 2,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceMuted,
  },
  note: { backgroundColor: tones.amber.background },
  focused: { borderColor: colors.fieldBorder },
  // The box draws the focus ring in place of the input's own outline.
  input: {
    ...typography.body,
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    maxHeight: 136,
    paddingLeft: 0,
    paddingRight: spacing.md,
    paddingTop: spacing.md,
    paddingBottom: spacing.md,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
});

export default MessageInput;
