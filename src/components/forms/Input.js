// A bordered text input with an optional leading icon, prefix, suffix and trailing control.
import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { colors, fonts, spacing, typography } from '../../constants/theme';
import Icon from '../common/Icon';
import Text from '../common/Text';
import { fieldStyles } from './FieldFrame';

const Input = ({
  label,
  icon,
  prefix,
  suffix,
  trailing,
  isInvalid = false,
  boxStyle,
  onFocus,
  onBlur,
  ...inputProps
}) => {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      style={[
        fieldStyles.box,
        isInvalid && fieldStyles.invalid,
        isFocused && fieldStyles.focused,
        trailing && styles.withTrailing,
        boxStyle,
      ]}
    >
      {icon ? <Icon name={icon} /> : null}
      {prefix ? <Text color="secondary">{prefix}</Text> : null}
      <TextInput
        aria-label={label}
        aria-invalid={isInvalid}
        maxFontSizeMultiplier={2}
        placeholderTextColor={colors.secondary}
        onFocus={event => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={event => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[styles.input, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix ? <Text variant="secondary">{suffix}</Text> : null}
      {trailing}
    </View>
  );
};

const styles = StyleSheet.create({
  withTrailing: { paddingRight: 0 },
  // The box draws the focus ring in place of the input's own outline.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingHorizontal: 0,
    paddingVertical: spacing.md,
    fontFamily: fonts.regular,
    fontSize: typography.body.fontSize,
    color: colors.body,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 96, textAlignVertical: 'top' },
});

export default Input;
