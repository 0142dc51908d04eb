import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {AttendanceButtons} from '../../components/groups/AttendanceButtons';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';
import {useRideAnswer} from '../hooks/useRideAnswer';

export function AttendanceCard({ride}) {
  const {t} = useTranslation('groups');
  const rideAnswer = useRideAnswer(ride.groupId, ride.groupRideId);
  return (
    <Card>
      <Column>
        <Text variant="rowTitle">{t('rides.question')}</Text>
        <Text variant="caption" color="secondaryText">
          {t('rides.answerHint')}
        </Text>
      </Column>
      <AttendanceButtons attendance={ride.attendance} {...rideAnswer} />
    </Card>
  );
}
