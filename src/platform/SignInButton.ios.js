import {AppleButton} from '@invertase/react-native-apple-authentication';
import {View} from 'react-native';
import {Button} from '../components/Button';

const HEIGHT = 56;

/** The system's button, because App Review requires Apple's own logo artwork and title. */
export function SignInButton({label, isLoading, onPress}) {
  if (isLoading) {
    return <Button variant="inverse" label={label} isLoading />;
  }
  // Fabric can draw this legacy view at its native parent's origin, so it gets its own parent.
  return (
    <View collapsable={false}>
      <AppleButton
        accessibilityLabel={label}
        buttonStyle={AppleButton.Style.WHITE}
        buttonType={AppleButton.Type.CONTINUE}
        cornerRadius={HEIGHT / 2}
        style={{width: '100%', height: HEIGHT}}
        onPress={onPress}
      />
    </View>
  );
}
