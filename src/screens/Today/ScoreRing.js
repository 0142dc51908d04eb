import Lock from 'lucide-react-native/icons/lock';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Icon} from '../../components/Icon';
import {BAND_COLORS} from '../../components/readiness/bandColors';
import {getBandName} from '../../components/readiness/bandText';
import {RingChart} from '../../components/RingChart';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {MISSING_VALUE_TEXT} from '../../i18n/format';

export function ScoreRing({score, isLocked, isCompact, onPress}) {
  const {t} = useTranslation('today');
  const label = score
    ? t('score.ringLabel', {total: score.total, band: getBandName(score.band)})
    : t('score.emptyRingLabel');
  const bandColor = BAND_COLORS[score?.band];
  return (
    <Touchable aria-label={label} accessibilityHint={t('score.ringHint')} onPress={onPress}>
      <RingChart
        progress={(score?.total ?? 0) / 100}
        color={bandColor ?? 'secondaryText'}
        size={isCompact ? 108 : 148}>
        {isLocked ? (
          <Icon icon={Lock} color="secondaryText" size={32} />
        ) : (
          <Text
            variant={isCompact ? 'numeral' : 'numeralLarge'}
            color={score ? 'text' : 'secondaryText'}
            allowFontScaling={false}
            style={styles.total}>
            {score?.total ?? MISSING_VALUE_TEXT}
          </Text>
        )}
        <Text
          variant={bandColor ? 'overline' : 'caption'}
          color={bandColor ?? (isLocked ? 'accentText' : 'secondaryText')}
          maxFontSizeMultiplier={isCompact ? 1 : 1.2}
          style={styles.caption}>
          {bandColor ? getBandName(score.band) : t(isLocked ? 'score.history' : 'score.outOf')}
        </Text>
      </RingChart>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  total: {marginBottom: -8},
  caption: {marginTop: 4},
});
