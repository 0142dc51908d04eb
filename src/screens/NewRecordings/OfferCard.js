import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {describeActivity, formatDayAndTime} from '../../components/connections/connectionText';
import {ListRow} from '../../components/ListRow';
import {ActivityThumbnail} from '../../components/recordings/ActivityThumbnail';
import {Row} from '../../components/Stack';
import {useToday} from '../../data/hooks/useClock';
import {useUnits} from '../../data/hooks/useRiderProfile';

export function OfferCard({activity, onAdd, onDismiss}) {
  const {t} = useTranslation('recordings');
  const today = useToday();
  const units = useUnits();
  return (
    <Card>
      <ListRow
        accessible
        leading={<ActivityThumbnail activity={activity} />}
        title={formatDayAndTime(activity.startTime, today)}
        subtitle={describeActivity(activity, units)}
      />
      <Row isWrapping>
        <Button
          isCompact
          variant="secondary"
          label={t('offers.dismiss')}
          style={styles.action}
          onPress={onDismiss}
        />
        <Button
          isCompact
          variant="inverse"
          label={t('offers.add')}
          style={styles.action}
          onPress={onAdd}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1, minWidth: '45%'},
});
