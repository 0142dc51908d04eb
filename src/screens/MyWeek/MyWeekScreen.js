import Shuffle from 'lucide-react-native/icons/shuffle';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {CardList} from '../../components/Card';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {InjuriesRow} from '../../components/season/InjuriesRow';
import {SwitchRow} from '../../components/SwitchRow';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {EquipmentRow} from '../../components/training/EquipmentRow';
import {useInjuredAreas} from '../../data/hooks/season/useInjuries';
import {useTrainingPlan} from '../../data/hooks/training/useTrainingPlan';
import {useRiderProfile, useSaveProfile} from '../../data/hooks/useRiderProfile';
import {getWeekdayKinds} from '../../domain/season/weekdays';
import {useEntitlementGate} from '../hooks/useEntitlementGate';
import {QuestionHeading} from './QuestionHeading';
import {WeekdayRows} from './WeekdayRows';

export function MyWeekScreen({navigation}) {
  const {t} = useTranslation('season');
  const toast = useToast();
  const profile = useRiderProfile();
  const {plan} = useTrainingPlan();
  const injuredAreas = useInjuredAreas();
  const requireEntitlement = useEntitlementGate();
  const saveProfile = useSaveProfile();
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: {weekdayKinds: getWeekdayKinds(profile), isFlexible: false},
  });
  const {isDirty} = formState;
  const [weekdayKinds, isFlexible] = useWatch({control, name: ['weekdayKinds', 'isFlexible']});
  const createSetter = name => value => setValue(name, value, {shouldDirty: true});

  const saveWeek = async () => {
    // An untouched form must not overwrite a week that has arrived from another phone.
    if (isDirty || !profile.weekdayKinds) {
      await saveProfile.mutateAsync({weekdayKinds: isFlexible ? null : weekdayKinds});
    }
    navigation.navigate('Tabs', {screen: 'Train', params: {shouldGenerate: true}}, {pop: true});
  };

  return (
    <Screen
      header={<StackHeader title={t('week.title')} onBack={navigation.goBack} />}
      footer={
        <Button
          label={t(plan ? 'week.saveAndUpdate' : 'week.saveAndGenerate')}
          onPress={handleSubmit(() => saveWeek().catch(toast.showError))}
        />
      }>
      <QuestionHeading question={t('week.question')} message={t('week.message')} />
      {isFlexible ? null : (
        <WeekdayRows value={weekdayKinds} onChange={createSetter('weekdayKinds')} />
      )}
      <CardList>
        <SwitchRow
          icon={Shuffle}
          color="accentText"
          title={t('week.flexible')}
          subtitle={t('week.flexibleHint', {dayCount: profile.trainDaysPerWeek})}
          value={isFlexible}
          onChange={createSetter('isFlexible')}
        />
        <EquipmentRow
          equipment={profile.equipment}
          saveProfile={saveProfile}
          requireEntitlement={requireEntitlement}
        />
        <InjuriesRow injuredAreas={injuredAreas} />
      </CardList>
      <Text variant="caption" color="secondaryText" align="center">
        {t('week.restRules')}
      </Text>
      <DiscardGuard control={control} />
    </Screen>
  );
}
