import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {ListRow} from '../../components/ListRow';
import {Row} from '../../components/Stack';
import {describeLostValues, formatChangeTitle} from '../../components/sync/unsavedChangeText';
import {useToast} from '../../components/Toast';
import {useUnits} from '../../data/hooks/useRiderProfile';
import {useUnsavedChangeActions} from '../../data/hooks/useUnsavedChanges';
import {LostValueTable} from './LostValueTable';

/** A position beyond the field size would be refused again, so only the form can settle it. */
function needsResultForm({collection, record, recordFields}) {
  return collection === 'rides' && record && recordFields.position > recordFields.fieldSize;
}

export function UnsavedChangeCard({change}) {
  const {t} = useTranslation('sync');
  const navigation = useNavigation();
  const toast = useToast();
  const values = describeLostValues(change, useUnits());
  const {applyChange, dismissChange} = useUnsavedChangeActions();
  const title = formatChangeTitle(change);
  const message = needsResultForm(change)
    ? t('positionBeyondField', {replace: change.recordFields})
    : t(`reasons.${change.reason}.message`);

  const handleApply = () => toast.offerUndo(applyChange(change), t('applied'));
  const mainAction = needsResultForm(change)
    ? {label: t('editResult'), onPress: () => navigation.navigate('LogResult', {rideId: change.id})}
    : {label: t(`reasons.${change.reason}.apply`), onPress: handleApply};
  const dismissal = {
    label: t(`reasons.${change.reason}.dismiss`),
    variant: 'secondary',
    onPress: () => dismissChange(change).catch(toast.showError),
  };

  return (
    <Card>
      <ListRow title={title} subtitle={message} />
      {values.length > 0 ? (
        <LostValueTable values={values} hasCurrentValues={Boolean(change.record)} />
      ) : null}
      <Row isWrapping>
        {(values.length > 0 ? [mainAction, dismissal] : [dismissal]).map(action => (
          <Button
            key={action.label}
            isCompact
            aria-label={t('actionLabel', {action: action.label, title})}
            style={styles.button}
            {...action}
          />
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({button: {flexGrow: 1}});
