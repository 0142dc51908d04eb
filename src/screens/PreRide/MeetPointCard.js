import MapPin from 'lucide-react-native/icons/map-pin';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {RIDE_TYPE_COLORS} from '../../components/rides/rideAppearance';

export function MeetPointCard({meetPoint}) {
  const {t} = useTranslation('rides');
  return (
    <Card>
      <ListRow
        accessible
        icon={MapPin}
        color={RIDE_TYPE_COLORS.group}
        title={t('fields.meetPoint')}
        subtitle={meetPoint}
      />
    </Card>
  );
}
