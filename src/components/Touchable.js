import {Pressable, StyleSheet} from 'react-native';
import {ignoreDoubleTap} from './DoubleTapGuard';

/**
 * A Pressable with the app's pressed and disabled appearance. It ignores the second tap of a double
 * tap, unless it `isRepeatable`, as a stepper's buttons are.
 */
export function Touchable({style, disabled, isRepeatable, onPress, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      onPress={ignoreDoubleTap(onPress, isRepeatable)}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
