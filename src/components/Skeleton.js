import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {RADII, useTheme} from '../theme';
import {Column} from './Stack';

/** Reserves the space of `count` rows while they load. */
export function Skeleton({height = 68, count = 1}) {
  const {t} = useTranslation();
  const {colors} = useTheme();
  return (
    <Column accessible role="progressbar" aria-label={t('loading')} gap="sm">
      {Array.from({length: count}, (_, index) => (
        <View
          key={index}
          style={{height, borderRadius: RADII.card, backgroundColor: colors.fill}}
        />
      ))}
    </Column>
  );
}
