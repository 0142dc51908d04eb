import {View} from 'react-native';
import {LogoMark} from '../../components/LogoMark';
import {createStyleHook, ThemeScope} from '../../theme';

/** Continues the native launch screen while the stored session loads. */
export function LaunchScreen() {
  return (
    <ThemeScope scheme="dark">
      <CenteredLogo />
    </ThemeScope>
  );
}

function CenteredLogo() {
  const styles = useStyles();
  return (
    <View style={styles.page}>
      <LogoMark size={112} />
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  page: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
}));
