import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {ImportFilesCard} from '../../components/recordings/ImportFilesCard';
import {SectionTitle} from '../../components/SectionTitle';
import {Column, Row} from '../../components/Stack';

export function PastRidesHeading({isEmpty}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const handleLogRide = () => navigation.navigate('EditRide', {isPast: true});

  return (
    <Column gap="md">
      <Row isSpread align="flex-end">
        <Column isFlexible>
          <SectionTitle>{t('list.pastRides')}</SectionTitle>
        </Column>
        {isEmpty ? null : (
          <>
            <IconButton
              icon={Watch}
              label={t('recordings:files.title')}
              onPress={() => navigation.navigate('ImportRecordings')}
            />
            <IconButton icon={Plus} label={t('list.logPastRide')} onPress={handleLogRide} />
          </>
        )}
      </Row>
      {isEmpty ? (
        <Card>
          <ListRow
            icon={Plus}
            title={t('list.logPastRide')}
            subtitle={t('list.noPastRides')}
            onPress={handleLogRide}
          />
        </Card>
      ) : null}
      {isEmpty ? <ImportFilesCard /> : null}
    </Column>
  );
}
