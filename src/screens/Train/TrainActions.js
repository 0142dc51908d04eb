import {useNavigation} from '@react-navigation/native';
import ClipboardPen from 'lucide-react-native/icons/clipboard-pen';
import Plus from 'lucide-react-native/icons/plus';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {Row} from '../../components/Stack';

/** Training outside the plan. */
export function TrainActions() {
  const {t} = useTranslation('training');
  const navigation = useNavigation();
  const buttonProps = {isCompact: true, variant: 'secondary', style: styles.action};
  return (
    <Row isWrapping>
      <Button
        {...buttonProps}
        icon={Plus}
        label={t('own.title')}
        onPress={() => navigation.navigate('ChooseExercises')}
      />
      <Button
        {...buttonProps}
        icon={ClipboardPen}
        label={t('log.title')}
        onPress={() => navigation.navigate('LogTraining')}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: {flexGrow: 1, paddingHorizontal: 8},
});
