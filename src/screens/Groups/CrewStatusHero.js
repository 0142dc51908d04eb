import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {HeroCard} from '../../components/HeroCard';
import {BAND_COLORS} from '../../components/readiness/bandColors';
import {Column, Row} from '../../components/Stack';
import {Stat, StatGroup} from '../../components/Stat';
import {Text} from '../../components/Text';
import {useNow} from '../../data/hooks/useClock';
import {countRidersByBand} from '../../domain/groups/memberStatus';
import {RADII, useTheme} from '../../theme';

export function CrewStatusHero({groups}) {
  const {t} = useTranslation('groups');
  const counts = countRidersByBand(groups, useNow());
  const readyCount = counts.push + counts.steady;
  const riderCount = readyCount + counts.back_off + counts.none;

  return (
    <HeroCard>
      <Column gap="xs">
        <Text variant="overline" color="secondaryText">
          {t('list.statusOverline')}
        </Text>
        <Text role="heading" variant="heading">
          {counts.none === riderCount
            ? t('list.noCheckIns')
            : t('list.ready', {readyCount, riderCount})}
        </Text>
      </Column>
      <BandDistribution counts={counts} />
      <StatGroup>
        {Object.entries(BAND_COLORS).map(([band, color]) => (
          <Stat key={band} label={t(`today:bands.${band}`)} value={counts[band]} color={color} />
        ))}
      </StatGroup>
    </HeroCard>
  );
}

function BandDistribution({counts}) {
  const {colors} = useTheme();
  return (
    <Row aria-hidden gap="xs">
      {Object.entries(counts)
        .filter(([, count]) => count > 0)
        .map(([band, count]) => (
          <View
            key={band}
            style={[
              styles.segment,
              {flex: count, backgroundColor: colors[BAND_COLORS[band] ?? 'fill']},
            ]}
          />
        ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  segment: {height: 8, borderRadius: RADII.full},
});
