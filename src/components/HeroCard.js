import {View} from 'react-native';
import {createStyleHook, RADII, SPACING, ThemeScope} from '../theme';
import {ContourLines} from './ContourLines';

/** The one dark card at the top of a screen. Its children use the dark scheme. */
export function HeroCard({children, style, ...props}) {
  const styles = useStyles();
  return (
    <ThemeScope scheme="dark">
      <View style={[styles.card, style]} {...props}>
        <ContourLines />
        {children}
      </View>
    </ThemeScope>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  card: {
    gap: SPACING.lg,
    marginHorizontal: -SPACING.xs,
    padding: SPACING.xl,
    borderRadius: RADII.hero,
    backgroundColor: colors.hero,
    overflow: 'hidden',
  },
}));
