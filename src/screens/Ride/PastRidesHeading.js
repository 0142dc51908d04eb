import {useNavigation} from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Watch from 'lucide-react-native/icons/watch';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Card} from '../../components/Card';
import {IconButton} from '../../components/IconButton';
import {ListRow} from '../../components/ListRow';
import {ImportFilesCard} from '../../components/recordings/ImportFilesCard';
import {SectionTitle} from '../../components/SectionTitle';
import {Column, Row} from '../../components/Stack';
import {SPACING} from '../../theme';

export function PastRidesHeading({isEmpty}) {
  const {t} = useTranslation('rides');
  const navigation = useNavigation();
  const handleLogRide = () => navigation.navigate('EditRide', {isPast: true});

  return (
    <Column gap="md">
      <Row style={styles.heading}>
        <Column isFlexible style={styles.title}>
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

const styles = StyleSheet.create({
  heading: {paddingTop: SPACING.md},
  // Cancels the margin of SectionTitle, which centers it on the buttons.
  title: {marginTop: -SPACING.md},
});
