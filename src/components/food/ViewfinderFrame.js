import {View} from 'react-native';
import {createStyleHook, RADII, SPACING, ThemeScope} from '../../theme';
import {BarFontScale} from '../fontScale';
import {Text} from '../Text';

/** Fills the free height with `preview`, under a `hint` and the controls in `children`. */
export function ViewfinderFrame({preview, hint, children}) {
  const styles = useStyles();
  return (
    <ThemeScope scheme="dark">
      <BarFontScale>
        <View style={styles.frame}>
          {preview}
          <View style={styles.hint}>
            <Text variant="label" align="center">
              {hint}
            </Text>
          </View>
          <View style={styles.controls}>{children}</View>
        </View>
      </BarFontScale>
    </ThemeScope>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  frame: {
    flexGrow: 1,
    minHeight: 260,
    alignItems: 'center',
    justifyContent: 'space-between',
    padding: SPACING.lg,
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
  hint: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.card,
    backgroundColor: colors.hero,
  },
  controls: {
    maxWidth: '100%',
    flexWrap: 'wrap',
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: 6,
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
  },
}));
