import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyleHook, RADII} from '../../theme';
import {Text} from '../Text';

const MAX_DISPLAYED_COUNT = 99;

export function UnreadBadge({count, style}) {
  const {t} = useTranslation('groups');
  const styles = useStyles();
  if (!count) {
    return null;
  }
  const countText = count > MAX_DISPLAYED_COUNT ? `${MAX_DISPLAYED_COUNT}+` : String(count);
  return (
    <View role="img" aria-label={t('chat.unread', {countText})} style={[styles.badge, style]}>
      <Text variant="label" color="onAccent" maxFontSizeMultiplier={1.2} style={styles.count}>
        {countText}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  badge: {
    minWidth: 20,
    minHeight: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 6,
    borderRadius: RADII.full,
    backgroundColor: colors.accent,
  },
  count: {fontSize: 12},
}));
