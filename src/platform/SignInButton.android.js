import Svg, {Path} from 'react-native-svg';
import googleLogo from '../assets/googleLogo.json';
import {Button} from '../components/Button';

/** Google's branding guidelines require its logo, in its own colors, on a white button. */
export function SignInButton(props) {
  return <Button variant="inverse" icon={GoogleLogo} {...props} />;
}

function GoogleLogo({size}) {
  return (
    <Svg width={size} height={size} viewBox={googleLogo.viewBox}>
      {googleLogo.paths.map(path => (
        <Path key={path.fill} {...path} />
      ))}
    </Svg>
  );
}
