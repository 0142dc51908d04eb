import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {formatMeasurements, formatProviders} from '../../components/connections/connectionText';
import {PROVIDER_APPEARANCE} from '../../components/connections/providerAppearance';
import {ListRow} from '../../components/ListRow';
import {useToast} from '../../components/Toast';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {useServices} from '../../data/hooks/useServices';
import {getRideActivity} from '../../domain/connections/recordings';

const STRAVA_ACTIVITY_URL = 'https://www.strava.com/activities/';

/** The values that each provider recorded for `ride`, whatever the rider typed over them. */
export function RecordingList({ride}) {
  const {t} = useTranslation('connections');
  const {links} = useServices();
  const toast = useToast();
  const units = useUnits();

  const activity = getRideActivity(ride);
  if (activity.length === 0) {
    return null;
  }

  const openStrava = () =>
    links.openUrl(STRAVA_ACTIVITY_URL + ride.stravaActivity.externalId).catch(toast.showError);

  return (
    <CardList>
      {activity.map(recording => (
        <ListRow
          key={recording.provider}
          accessible
          {...PROVIDER_APPEARANCE[recording.provider]}
          title={t('importedFrom', {name: formatProviders([recording])})}
          subtitle={formatMeasurements(recording, units)}
        />
      ))}
      {ride.stravaActivity ? (
        <Button variant="link" icon={ExternalLink} label={t('strava.view')} onPress={openStrava} />
      ) : null}
    </CardList>
  );
}
