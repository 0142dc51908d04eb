import Camera from 'lucide-react-native/icons/camera';
import Dumbbell from 'lucide-react-native/icons/dumbbell';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {ListRow} from './ListRow';
import {Sheet} from './Sheet';
import {Text} from './Text';

const TOPICS = [
  {name: 'plans', icon: Dumbbell, color: 'accentText'},
  {name: 'meals', icon: Camera, color: 'nutrition'},
  {name: 'excluded', icon: ShieldCheck, color: 'positive'},
];

/** Says what is sent to the language model. Its props are useModelConsentRequest's `sheetProps`. */
export function ModelConsentSheet({
  processorName,
  isOptional,
  pendingAnswer,
  error,
  onAnswer,
  onClose,
}) {
  const {t} = useTranslation('ai');
  return (
    <Sheet
      title={t('consent.title')}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            label={t('consent.grant')}
            isLoading={pendingAnswer === true}
            isDisabled={pendingAnswer === false}
            onPress={() => onAnswer(true)}
          />
          <Button
            variant="secondary"
            label={t(isOptional ? 'consent.continueWithout' : 'consent.decline')}
            isLoading={pendingAnswer === false}
            isDisabled={pendingAnswer === true}
            onPress={() => onAnswer(false)}
          />
        </>
      }>
      <Text color="secondaryText">
        {t('consent.message', {processorName: processorName ?? t('consent.unnamedProcessor')})}
      </Text>
      {TOPICS.map(({name, icon, color}) => (
        <ListRow
          key={name}
          icon={icon}
          color={color}
          title={t(`consent.${name}.title`)}
          subtitle={t(`consent.${name}.detail`)}
        />
      ))}
    </Sheet>
  );
}
