import {useMemo, useState} from 'react';
import {ErrorBanner} from '../../components/Banner';
import {Skeleton} from '../../components/Skeleton';
import {useTrackedRecordings} from '../../data/hooks/recordings/useRecordings';
import {useTracks} from '../../data/hooks/recordings/useTracks';
import {combineLapSummaries} from '../../domain/recordings/rideRecordings';
import {joinTracks} from '../../domain/tracks/rideTrack';
import {CircuitHistory} from './CircuitHistory';
import {LapStats} from './LapStats';
import {LapTable} from './LapTable';
import {ElevationCard, HeartRateChartCard} from './ProfileCards';
import {RideRoute, ROUTE_HEIGHT} from './RideRoute';
import {SummaryHero} from './SummaryHero';

/** The hero of a completed ride, and whatever its recordings can show. They share one cursor. */
export function RideAnalysis({ride}) {
  const recordings = useTrackedRecordings([ride.id]);
  const {data: tracks, isLoading, error, refetch} = useTracks(recordings);
  const track = useMemo(() => joinTracks(tracks ?? []), [tracks]);
  const [sampleIndex, setSampleIndex] = useState(null);

  const circuit = track.motos.length > 0 && combineLapSummaries(recordings)?.circuit;
  const chartProps = {track, selectedIndex: sampleIndex, onSelect: setSampleIndex};
  return (
    <>
      <SummaryHero
        ride={ride}
        lapStats={circuit ? <LapStats ride={ride} circuit={circuit} motos={track.motos} /> : null}>
        {isLoading ? <Skeleton height={ROUTE_HEIGHT} /> : null}
        {track.routes.length > 0 ? (
          <RideRoute track={track} timeSec={track.samples[sampleIndex]?.timeSec} />
        ) : null}
      </SummaryHero>
      <ErrorBanner error={error} onRetry={refetch} />
      {circuit ? <LapTable motos={track.motos} /> : null}
      {circuit ? <CircuitHistory ride={ride} circuit={circuit} motos={track.motos} /> : null}
      <ElevationCard {...chartProps} />
      <HeartRateChartCard {...chartProps} ride={ride} />
    </>
  );
}
