import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Card} from '../../components/Card';
import {ChipGroup} from '../../components/ChipGroup';
import {useFontScale, useHasLargeText} from '../../components/fontScale';
import {formatLapGap, formatLapTime} from '../../components/recordings/recordingText';
import {SegmentedControl} from '../../components/SegmentedControl';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {calculateFade, countFadeLaps} from '../../domain/tracks/lapStatistics';
import {applyAlpha, useTheme} from '../../theme';
import {MIN_NOTABLE_FADE_PCT} from './LapStats';

const MAX_SEGMENT_COUNT = 4;
// Laps differ by a few percent, so the bars span the moto's range and do not start at zero.
const BEST_BAR_WIDTH_PCT = 50;
const MIN_RANGE_SEC = 5;
const NUMBER_WIDTH = 20;
const GAP_WIDTH = 38;

export function LapTable({motos}) {
  const {t} = useTranslation('recordings');
  const {colors} = useTheme();
  const fontScale = useFontScale();
  const hasLargeText = useHasLargeText();
  const [motoIndex, setMotoIndex] = useState(0);

  const {lapTimesSec} = motos[motoIndex] ?? motos[0];
  const bestSec = Math.min(...lapTimesSec);
  const bestIndex = lapTimesSec.indexOf(bestSec);
  const rangeSec = Math.max(MIN_RANGE_SEC, Math.max(...lapTimesSec) - bestSec);
  const hasFade = calculateFade(lapTimesSec)?.fadePct >= MIN_NOTABLE_FADE_PCT;
  const fadeStartIndex = lapTimesSec.length - (hasFade ? countFadeLaps(lapTimesSec) : 0);
  const getBarColor = index => {
    if (index === bestIndex) {
      return colors.recovery;
    }
    return index >= fadeStartIndex ? colors.fat : applyAlpha(colors.secondaryText, 0.35);
  };
  const MotoSelector = motos.length > MAX_SEGMENT_COUNT ? ChipGroup : SegmentedControl;

  return (
    <>
      {motos.length > 1 ? (
        <MotoSelector
          label={t('laps.motos')}
          options={motos.map((_, index) => ({
            value: index,
            label: t('laps.moto', {number: index + 1}),
          }))}
          value={motoIndex}
          onChange={setMotoIndex}
        />
      ) : null}
      <Card>
        {lapTimesSec.map((lapSec, index) => {
          const number = index + 1;
          const time = formatLapTime(lapSec);
          const gap = index === bestIndex ? t('laps.bestMark') : formatLapGap(lapSec - bestSec);
          const widthPct =
            BEST_BAR_WIDTH_PCT + ((100 - BEST_BAR_WIDTH_PCT) * (lapSec - bestSec)) / rangeSec;
          const bar = (
            <View
              style={[styles.bar, {width: `${widthPct}%`, backgroundColor: getBarColor(index)}]}
            />
          );
          return (
            <Column key={number} accessible aria-label={t('laps.lap', {number, time, gap})}>
              <Row>
                <Text
                  variant="label"
                  color="secondaryText"
                  style={{minWidth: NUMBER_WIDTH * fontScale}}>
                  {number}
                </Text>
                <Column isFlexible>{hasLargeText ? null : bar}</Column>
                <Text variant="rowTitle" style={styles.time}>
                  {time}
                </Text>
                <Text
                  variant={index === bestIndex ? 'label' : 'caption'}
                  color={index === bestIndex ? 'positive' : 'secondaryText'}
                  align="right"
                  style={[styles.time, {minWidth: GAP_WIDTH * fontScale}]}>
                  {gap}
                </Text>
              </Row>
              {hasLargeText ? bar : null}
            </Column>
          );
        })}
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  bar: {height: 14, borderRadius: 5},
  time: {fontVariant: ['tabular-nums']},
});
