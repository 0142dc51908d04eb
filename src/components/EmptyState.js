import {View} from 'react-native';
import {createStyleHook, RADII, SPACING} from '../theme';
import {Icon} from './Icon';
import {Column} from './Stack';
import {Text} from './Text';

/** Says why there is nothing to show. `children` are the buttons for what to do next. */
export function EmptyState({icon, title, message, children}) {
  const styles = useStyles();
  return (
    <Column gap="md">
      <Column gap="sm" align="center" style={styles.summary}>
        <View style={styles.badge}>
          <Icon icon={icon} size={32} />
        </View>
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {message ? (
          <Text color="secondaryText" align="center">
            {message}
          </Text>
        ) : null}
      </Column>
      {children}
    </Column>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  summary: {paddingTop: SPACING.xl, paddingBottom: SPACING.md},
  badge: {
    width: 76,
    height: 76,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: SPACING.sm,
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
}));
