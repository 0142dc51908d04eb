import {createStyleHook, MIN_TOUCH_SIZE, RADII} from '../theme';
import {Icon} from './Icon';
import {Touchable} from './Touchable';

/** A round button. `label` is read by screen readers only. */
export function IconButton({icon, label, isPrimary, isDisabled, ...props}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      style={[styles.button, isPrimary && styles.primary]}
      {...props}>
      <Icon icon={icon} color={isPrimary ? 'onAccent' : 'text'} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.full,
    backgroundColor: colors.fill,
  },
  primary: {backgroundColor: colors.accent},
}));
