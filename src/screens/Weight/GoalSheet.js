import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {EditActions} from '../../components/food/EditActions';
import {getRateUnit} from '../../components/food/weightText';
import {ChoiceField} from '../../components/form/ChoiceField';
import {NumberField} from '../../components/form/NumberField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useWeightProgress} from '../../data/hooks/food/useWeights';
import {useToday} from '../../data/hooks/useClock';
import {useRiderProfile, useSaveProfile, useUnits} from '../../data/hooks/useRiderProfile';
import fieldBounds from '../../domain/fieldBounds.json';
import {findProfilePause} from '../../domain/food/deficitPause';
import {calculateProfileTerms} from '../../domain/food/targets';
import {
  calculateMinGoalKg,
  getWeeklyRateBounds,
  getWeightGoal,
  GOAL_SIGNS,
  isGoalWeightOffered,
} from '../../domain/food/weightGoal';
import {getDisplayBounds} from '../../domain/numberInput';
import {isAdult} from '../../domain/profile';
import {filterFields} from '../../domain/records/recordFields';
import {formatQuantity, formatSignedNumber} from '../../i18n/format';

const GOALS = ['lose', 'maintain', 'gain'];

function buildProfileFields(profile, values, today) {
  const {goal, kg, weeklyRateKg} = values;
  const isSet = isGoalWeightOffered({...profile, goal}) && Boolean(kg || weeklyRateKg);
  const date = kg === profile.weightGoal?.kg ? profile.weightGoal.date : today;
  const fields = {...values, date: kg && date};
  return {goal, weightGoal: isSet ? filterFields(fields, name => fields[name]) : null};
}

function getHintName(profile) {
  if (profile.goal === 'lose') {
    return findProfilePause(profile) ?? 'lose';
  }
  return profile.goal === 'gain' && !isAdult(profile) ? 'underage' : profile.goal;
}

export function GoalSheet({onClose}) {
  const {t} = useTranslation('food');
  const today = useToday();
  const profile = useRiderProfile();
  const unit = useUnits().weight;
  const {trendKg} = useWeightProgress();
  const saveProfile = useSaveProfile();
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {goal: profile.goal, ...getWeightGoal(profile)},
  });
  const editedProfile = {...profile, ...buildProfileFields(profile, useWatch({control}), today)};

  const {goal} = editedProfile;
  const hasGoalWeight = isGoalWeightOffered(editedProfile);
  const weight = formatQuantity(trendKg, unit);

  const validateGoalKg = kg => {
    const bounds = {...fieldBounds.WeightGoal.kg, min: calculateMinGoalKg(profile)};
    if (kg === null) {
      return true;
    }
    if (kg < bounds.min) {
      const minKg = unit.toMetric(getDisplayBounds(bounds, unit).min);
      return t('goal.tooLow', {weight: formatQuantity(minKg, unit)});
    }
    return (kg - trendKg) * GOAL_SIGNS[goal] > 0 || t(`goal.wrongSide.${goal}`, {weight});
  };
  const handleSave = handleSubmit(values =>
    saveProfile.mutate(buildProfileFields(profile, values, today), {onSuccess: onClose}),
  );

  return (
    <Sheet
      title={t('goal.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={<EditActions saveMutation={saveProfile} onSave={handleSave} />}>
      <ChoiceField
        isLabelHidden
        control={control}
        name="goal"
        label={t('goal.label')}
        options={GOALS.map(value => ({value, label: t(`goal.options.${value}`)}))}
      />
      {hasGoalWeight ? (
        <NumberField
          control={control}
          name="kg"
          label={t('goal.weight')}
          hint={t('goal.currentWeight', {weight})}
          placeholder={t('goal.optional')}
          unit={unit}
          bounds={fieldBounds.WeightGoal.kg}
          validate={validateGoalKg}
        />
      ) : null}
      {hasGoalWeight && isAdult(profile) ? (
        <NumberField
          control={control}
          name="weeklyRateKg"
          label={t('goal.rate')}
          hint={t('goal.dailyEnergy', {
            change: formatSignedNumber(calculateProfileTerms(editedProfile).goalKcal),
          })}
          placeholder={t('goal.standardRate')}
          unit={getRateUnit(unit)}
          bounds={getWeeklyRateBounds(profile)}
        />
      ) : null}
      <Text variant="caption" color="secondaryText">
        {t(`goal.hints.${getHintName(editedProfile)}`)}
      </Text>
    </Sheet>
  );
}
