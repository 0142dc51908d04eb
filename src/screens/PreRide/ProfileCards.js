import {scaleLinear} from 'd3-scale';
import {useMemo} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {LineChart} from '../../components/LineChart';
import {formatElapsedTime} from '../../components/rides/rideText';
import {Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRiderProfile, useUnits} from '../../data/hooks/useRiderProfile';
import {getRideResult} from '../../domain/rides/rides';
import {summarizeHeartRate} from '../../domain/tracks/rideTrack';
import {formatDuration, formatQuantity, formatValue, joinDetails} from '../../i18n/format';
import {ZoneBar} from './ZoneBar';

const CHART_HEIGHT = 104;
const TICK_COUNT = 3;
// A flat track must look flat, and not like magnified sensor noise.
const MIN_VALUE_RANGE = 30;

const listValues = (samples, field) =>
  samples.map(sample => sample[field]).filter(value => value !== null);

function createChart(samples, field, unit) {
  const values = listValues(samples, field);
  const min = Math.min(...values);
  const yDomain = [min, Math.max(...values, min + MIN_VALUE_RANGE)].map(unit.toDisplay);
  return {
    points: samples.map(({timeSec, [field]: value}) => ({
      x: timeSec,
      y: value && unit.toDisplay(value),
    })),
    yDomain,
    yTicks: scaleLinear(yDomain, [0, 1]).ticks(TICK_COUNT),
  };
}

function ProfileCard({title, summary, track, field, unit, children, ...chartProps}) {
  const {samples, elapsedSec} = track;
  const chart = useMemo(() => createChart(samples, field, unit), [samples, field, unit]);
  const sample = samples[chartProps.selectedIndex];
  const selectedText =
    sample &&
    joinDetails(
      formatDuration(sample.timeSec / 60),
      sample[field] !== null && formatQuantity(sample[field], unit),
    );

  return (
    <Card>
      <Row isSpread isWrapping>
        <Text role="heading" variant="overline" color="secondaryText">
          {title}
        </Text>
        <Text variant={sample ? 'label' : 'caption'} color={sample ? 'text' : 'secondaryText'}>
          {selectedText ?? summary}
        </Text>
      </Row>
      <LineChart
        {...chart}
        {...chartProps}
        label={joinDetails(title, summary)}
        height={CHART_HEIGHT}
        xLabels={[0, 0.5, 1].map(share => formatElapsedTime((elapsedSec * share) / 60))}
        selectedText={selectedText}
      />
      {children}
    </Card>
  );
}

export function ElevationCard(props) {
  const {t} = useTranslation('recordings');
  const {elevation} = useUnits();
  const altitudesM = listValues(props.track.samples, 'altitudeM');
  if (altitudesM.length < 2) {
    return null;
  }
  const summary = t('elevation.range', {
    min: formatValue(Math.min(...altitudesM), elevation),
    max: formatQuantity(Math.max(...altitudesM), elevation),
  });
  return (
    <ProfileCard
      {...props}
      title={t('elevation.title')}
      summary={summary}
      field="altitudeM"
      unit={elevation}
      color="ride"
    />
  );
}

export function HeartRateChartCard({ride, ...props}) {
  const {t} = useTranslation('recordings');
  const {age} = useRiderProfile();
  const {bpm} = useUnits();
  const {samples, histograms} = props.track;
  if (listValues(samples, 'heartRate').length < 2 || histograms.length === 0) {
    return null;
  }
  const {avgHr} = getRideResult(ride);
  const {zonesSec, peakHr} = summarizeHeartRate(histograms, age);
  const summary = joinDetails(
    avgHr && t('heartRate.average', {avgHr}),
    t('heartRate.peak', {peak: formatQuantity(peakHr, bpm)}),
  );
  return (
    <ProfileCard
      {...props}
      title={t('heartRate.title')}
      summary={summary}
      field="heartRate"
      unit={bpm}
      color="danger">
      <ZoneBar zonesSec={zonesSec} />
    </ProfileCard>
  );
}
