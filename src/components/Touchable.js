import {Pressable, StyleSheet} from 'react-native';

/** A Pressable with the app's pressed and disabled appearance. */
export function Touchable({style, disabled, ...props}) {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      style={({pressed}) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: 0.65},
  disabled: {opacity: 0.5},
});
