import {useState} from 'react';
import {View} from 'react-native';
import {createStyleHook, RADII, SPACING, useTheme} from '../../theme';
import {MAX_CONTROL_FONT_SCALE} from '../fontScale';
import {Icon} from '../Icon';
import {Text} from '../Text';
import {FormTextInput} from './FormTextInput';

const BOX_PADDING = 14;

/** A filled TextInput with an optional leading `icon` and a trailing `suffix` text or `children`. */
export function InputBox({label, icon, suffix, hasError, style, onBlur, children, ...inputProps}) {
  const styles = useStyles();
  const {colors} = useTheme();
  const [isFocused, setIsFocused] = useState(false);

  const handleBlur = () => {
    setIsFocused(false);
    onBlur?.();
  };

  return (
    <View style={[styles.box, style, isFocused && styles.focused, hasError && styles.invalid]}>
      {icon ? <Icon icon={icon} color="secondaryText" /> : null}
      <FormTextInput
        aria-label={label}
        isFocused={isFocused}
        hasError={hasError}
        maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}
        placeholderTextColor={colors.secondaryText}
        style={[
          styles.input,
          !icon && styles.leadingInput,
          inputProps.multiline && styles.multiline,
        ]}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        {...inputProps}
      />
      {suffix ? (
        <Text color="secondaryText" maxFontSizeMultiplier={MAX_CONTROL_FONT_SCALE}>
          {suffix}
        </Text>
      ) : null}
      {children}
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: BOX_PADDING,
    borderWidth: 1.5,
    borderColor: 'transparent',
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
  focused: {borderColor: colors.accentText},
  invalid: {borderColor: colors.danger},
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: 48,
    padding: 0,
    fontSize: 17,
    fontWeight: '500',
    color: colors.text,
  },
  // Extends the touch target over the box's padding.
  leadingInput: {marginLeft: -BOX_PADDING, paddingLeft: BOX_PADDING},
  multiline: {minHeight: 92, paddingVertical: SPACING.md, textAlignVertical: 'top'},
}));
