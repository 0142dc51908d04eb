import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../Button';
import {Row} from '../Stack';
import {useToast} from '../Toast';

const OPTIONS = [
  {value: 'going', icon: Check, selectedVariant: 'primary'},
  {value: 'not_going', icon: X, selectedVariant: 'inverse'},
];

/** `answerRide` and `pendingAttendance` come from useRideAnswer. */
export function AttendanceButtons({attendance, answerRide, pendingAttendance}) {
  const {t} = useTranslation('groups');
  const toast = useToast();
  return (
    <Row isWrapping role="radiogroup" aria-label={t('rides.question')}>
      {OPTIONS.map(({value, icon, selectedVariant}) => (
        <Button
          key={value}
          isCompact
          role="radio"
          aria-checked={value === attendance}
          variant={value === attendance ? selectedVariant : 'secondary'}
          icon={value === attendance ? icon : undefined}
          label={t(`rides.${value}`)}
          isLoading={value === pendingAttendance}
          style={styles.button}
          onPress={() => answerRide(value, {onError: toast.showError})}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {flexGrow: 1, minWidth: '42%'},
});
