import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import {useEffect} from 'react';
import {useFormContext} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {IconButton} from '../../components/IconButton';
import {BodyFields} from '../../components/profile/BodyFields';
import {ProfileChoiceField} from '../../components/profile/ProfileChoiceField';
import {RoutineFields} from '../../components/profile/RoutineFields';
import {Screen} from '../../components/Screen';
import {Column, Row} from '../../components/Stack';
import {StepIndicator} from '../../components/StepIndicator';
import {Text} from '../../components/Text';
import {useSaveProfile} from '../../data/hooks/useRiderProfile';
import {useSession} from '../../data/hooks/useSession';
import {SPACING} from '../../theme';

const STEPS = [
  {name: 'discipline', Fields: ProfileChoiceField, fieldNames: ['discipline']},
  {name: 'skill', Fields: ProfileChoiceField, fieldNames: ['skill']},
  {name: 'body', Fields: BodyFields, fieldNames: ['weightKg', 'age', 'heightCm', 'sex']},
  {name: 'goal', Fields: ProfileChoiceField, fieldNames: ['goal']},
  {name: 'routine', Fields: RoutineFields, fieldNames: ['trainDaysPerWeek', 'sweatRateLph']},
];

export function OnboardingStep({navigation, route}) {
  const {t} = useTranslation('entry');
  const {control, getFieldState, getValues, setValue, subscribe, trigger} = useFormContext();
  const saveProfile = useSaveProfile();
  const {signOut} = useSession();

  const {stepIndex} = route.params;
  const {name, Fields, fieldNames} = STEPS[stepIndex];

  // The form revalidates by itself only after a submit, and steps validate with trigger().
  useEffect(() => {
    const revalidateFields = () =>
      fieldNames
        .filter(fieldName => getFieldState(fieldName).invalid)
        .forEach(fieldName => trigger(fieldName));
    return subscribe({
      formState: {values: true},
      callback: ({type}) => type === 'change' && revalidateFields(),
    });
  }, [fieldNames, getFieldState, subscribe, trigger]);

  const handleContinue = async () => {
    if (!(await trigger(fieldNames, {shouldFocus: true}))) {
      return;
    }
    if (stepIndex < STEPS.length - 1) {
      navigation.push('OnboardingStep', {stepIndex: stepIndex + 1});
    } else {
      saveProfile.mutate(getValues());
    }
  };

  return (
    <Screen
      header={
        <Row gap="md">
          <IconButton
            icon={ChevronLeft}
            label={t(stepIndex > 0 ? 'actions.back' : 'actions.signOut')}
            onPress={stepIndex > 0 ? navigation.goBack : signOut}
          />
          <StepIndicator
            stepCount={STEPS.length}
            progress={stepIndex + 1}
            style={styles.indicator}
          />
          <Text variant="caption" color="secondaryText">
            {t('onboarding.progress', {step: stepIndex + 1, total: STEPS.length})}
          </Text>
        </Row>
      }
      footer={
        <>
          <ErrorBanner error={saveProfile.error} />
          <Button
            label={t('actions.continue')}
            isLoading={saveProfile.isPending}
            onPress={handleContinue}
          />
        </>
      }>
      <Column gap="xs" style={styles.intro}>
        <Text role="heading" variant="title">
          {t(`onboarding.${name}.title`)}
        </Text>
        <Text color="secondaryText">{t(`onboarding.${name}.subtitle`)}</Text>
      </Column>
      <Fields control={control} name={name} setValue={setValue} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  indicator: {flex: 1},
  intro: {paddingVertical: SPACING.md},
});
