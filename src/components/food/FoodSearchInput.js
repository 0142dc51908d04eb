import CircleX from 'lucide-react-native/icons/circle-x';
import Search from 'lucide-react-native/icons/search';
import {useTranslation} from 'react-i18next';
import {createStyleHook, MIN_TOUCH_SIZE, RADII, SPACING} from '../../theme';
import {InputBox} from '../form/InputBox';
import {Icon} from '../Icon';
import {Touchable} from '../Touchable';

const MAX_QUERY_LENGTH = 200;

export function FoodSearchInput({onClear, ...inputProps}) {
  const {t} = useTranslation('food');
  const styles = useStyles();
  return (
    <InputBox
      icon={Search}
      label={t('search.label')}
      maxLength={MAX_QUERY_LENGTH}
      autoCapitalize="none"
      autoCorrect={false}
      maxFontSizeMultiplier={1.2}
      returnKeyType="search"
      style={styles.input}
      {...inputProps}>
      {inputProps.value ? (
        <Touchable aria-label={t('search.clear')} style={styles.clear} onPress={onClear}>
          <Icon icon={CircleX} color="secondaryText" />
        </Touchable>
      ) : null}
    </InputBox>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  input: {borderRadius: RADII.full, backgroundColor: colors.surface},
  clear: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    marginRight: -SPACING.md,
  },
}));
