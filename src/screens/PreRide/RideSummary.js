import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {Text} from '../../components/Text';
import {isNonStarter} from '../../domain/rides/rides';
import {IntakeCard} from './IntakeCard';
import {RecordingList} from './RecordingList';
import {RideAnalysis} from './RideAnalysis';
import {RideSessionCard} from './RideSessionCard';
import {SummaryDetails} from './SummaryDetails';
import {SweatTestCard} from './SweatTestCard';

export function RideSummary({ride, pack}) {
  const {t} = useTranslation('rides');
  const hasStarted = !isNonStarter(ride);
  return (
    <>
      <RideAnalysis ride={ride} />
      {hasStarted || ride.pack ? <IntakeCard ride={ride} pack={pack} /> : null}
      {hasStarted ? <RecordingList ride={ride} /> : null}
      {ride.notes ? (
        <Card>
          <Text variant="overline" color="secondaryText">
            {t('fields.notes')}
          </Text>
          <Text selectable>{ride.notes}</Text>
        </Card>
      ) : null}
      {hasStarted ? <SummaryDetails ride={ride} /> : null}
      <RideSessionCard ride={ride} />
      {hasStarted && ride.tempC != null ? <SweatTestCard ride={ride} /> : null}
    </>
  );
}
