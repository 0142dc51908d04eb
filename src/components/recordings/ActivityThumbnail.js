import {useMemo} from 'react';
import {createSummaryTrack} from '../../domain/tracks/createTrack';
import {getProviderAppearance} from '../connections/providerAppearance';
import {RouteThumbnail} from './RouteThumbnail';

/** The thumbnail of an activity that is not stored yet, whose recordings carry their own routes. */
export function ActivityThumbnail({activity: {recordings}}) {
  const {track, polyline} =
    recordings.find(recording => recording.track ?? recording.polyline) ?? {};
  const tracks = useMemo(
    () => [polyline ? createSummaryTrack(polyline) : track].filter(Boolean),
    [track, polyline],
  );
  return <RouteThumbnail tracks={tracks} icon={getProviderAppearance(recordings[0]).icon} />;
}
