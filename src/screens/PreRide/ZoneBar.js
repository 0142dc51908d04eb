import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {useHasLargeText} from '../../components/fontScale';
import {formatElapsedTime} from '../../components/rides/rideText';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {formatDuration} from '../../i18n/format';
import {RADII, useTheme} from '../../theme';

export const ZONE_COLORS = ['secondaryText', 'hydration', 'recovery', 'fat', 'danger'];

export function ZoneBar({zonesSec}) {
  const {t} = useTranslation('recordings');
  const {colors} = useTheme();
  const hasLargeText = useHasLargeText();
  const zones = zonesSec.map((seconds, index) => ({
    zone: index + 1,
    minutes: seconds / 60,
    backgroundColor: colors[ZONE_COLORS[index]],
  }));

  return (
    <Column gap="sm">
      <Row aria-hidden style={styles.bar}>
        {zones
          .filter(({minutes}) => minutes > 0)
          .map(({zone, minutes, backgroundColor}) => (
            <View key={zone} style={[styles.segment, {flexGrow: minutes * 60, backgroundColor}]} />
          ))}
      </Row>
      <Row isSpread={!hasLargeText} isWrapping>
        {zones.map(({zone, minutes, backgroundColor}) => (
          <Column
            key={zone}
            style={hasLargeText ? styles.gridCell : null}
            accessible
            aria-label={t('heartRate.zoneTime', {zone, duration: formatDuration(minutes)})}>
            <Row gap="xs">
              <View style={[styles.dot, {backgroundColor}]} />
              <Text variant="overline" color="secondaryText">
                {t('heartRate.zone', {zone})}
              </Text>
            </Row>
            <Text variant="label">{formatElapsedTime(minutes)}</Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  bar: {gap: 2},
  segment: {height: 16, minWidth: 3, borderRadius: 5},
  gridCell: {minWidth: '30%'},
  dot: {width: 8, height: 8, borderRadius: RADII.full},
});
