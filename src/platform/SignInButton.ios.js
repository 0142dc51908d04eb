import {AppleButton} from '@invertase/react-native-apple-authentication';
import {Button} from '../components/Button';

const HEIGHT = 56;

/** The system's button, because App Review requires Apple's own logo artwork and title. */
export function SignInButton({label, isLoading, onPress}) {
  if (isLoading) {
    return <Button variant="inverse" label={label} isLoading />;
  }
  return (
    <AppleButton
      buttonStyle={AppleButton.Style.WHITE}
      buttonType={AppleButton.Type.CONTINUE}
      cornerRadius={HEIGHT / 2}
      style={{height: HEIGHT}}
      onPress={onPress}
    />
  );
}
