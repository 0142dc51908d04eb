import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {formatMeasurements, formatProviders} from '../../components/connections/connectionText';
import {getProviderAppearance} from '../../components/connections/providerAppearance';
import {ListRow} from '../../components/ListRow';
import {ImportFilesCard} from '../../components/recordings/ImportFilesCard';
import {Column} from '../../components/Stack';
import {useToast} from '../../components/Toast';
import {useRideRecordings} from '../../data/hooks/recordings/useRecordings';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {useServices} from '../../data/hooks/useServices';

const STRAVA_ACTIVITY_URL = 'https://www.strava.com/activities/';

const compareStarts = (first, second) => Date.parse(first.startTime) - Date.parse(second.startTime);

/** The values that each source recorded for `ride`, whatever the rider typed over them. */
export function RecordingList({ride}) {
  const {t} = useTranslation('connections');
  const {links} = useServices();
  const toast = useToast();
  const units = useUnits();
  const recordings = useRideRecordings(ride.id);

  if (recordings.length === 0) {
    return <ImportFilesCard />;
  }

  const openStrava = ({externalId}) =>
    links.openUrl(STRAVA_ACTIVITY_URL + externalId).catch(toast.showError);

  return (
    <CardList>
      {[...recordings].sort(compareStarts).map(recording => (
        <Column key={recording.id} gap="xs">
          <ListRow
            accessible
            {...getProviderAppearance(recording)}
            title={t('importedFrom', {
              name: formatProviders([recording]),
              context: recording.provider,
            })}
            subtitle={formatMeasurements(recording, units)}
          />
          {recording.provider === 'strava' ? (
            <Button
              variant="link"
              icon={ExternalLink}
              label={t('strava.view')}
              onPress={() => openStrava(recording)}
            />
          ) : null}
        </Column>
      ))}
    </CardList>
  );
}
