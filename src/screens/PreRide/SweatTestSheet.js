import {useState} from 'react';
import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Banner, ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {Sheet} from '../../components/Sheet';
import {useToast} from '../../components/Toast';
import {useSaveSweatTest} from '../../data/hooks/rides/useRideMutations';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {getRiddenIntensity} from '../../domain/connections/heartRateIntensity';
import {evaluateSweatTest, getSweatTestMin} from '../../domain/rides/sweatTest';
import {SweatTestFields} from './SweatTestFields';
import {SweatTestResult} from './SweatTestResult';

/** The first weight can be saved alone, because the second one follows hours later. */
export function SweatTestSheet({ride, onClose}) {
  const {t} = useTranslation('rides');
  const toast = useToast();
  const saveSweatTest = useSaveSweatTest();
  const {age} = useRiderProfile();
  const [result, setResult] = useState(null);
  const {control, formState, getValues, handleSubmit, setError} = useForm({
    defaultValues: {
      weightBeforeKg: ride.weightBeforeKg ?? null,
      weightAfterKg: ride.weightAfterKg ?? null,
      fluidDrunkMl: ride.fluidDrunkMl ?? null,
      sweatTestMin: getSweatTestMin(ride),
    },
  });
  const hasBothWeights = useWatch({control, name: 'weightAfterKg'}) != null;

  const saveReadings = sweatRateLph => {
    const fields = pickDirtyValues(getValues(), formState);
    const onSuccess = undo => {
      onClose();
      toast.showUndo(t(sweatRateLph ? 'sweatTest.updated' : 'sweatTest.saved'), undo);
    };
    saveSweatTest.mutate({rideId: ride.id, fields, sweatRateLph}, {onSuccess});
  };
  const showResult = values => {
    const conditions = {tempC: ride.tempC, intensity: getRiddenIntensity(ride, age)};
    const evaluation = evaluateSweatTest({...values, ...conditions});
    if (evaluation.isPlausible) {
      setResult({...conditions, ...evaluation});
    } else {
      setError('root', {message: t('sweatTest.implausible')});
    }
  };

  const formAction = hasBothWeights
    ? {label: t('sweatTest.calculate'), onPress: handleSubmit(showResult)}
    : {label: t('sweatTest.saveForLater'), onPress: handleSubmit(() => saveReadings())};
  const primaryAction = result
    ? {label: t('sweatTest.confirm'), onPress: () => saveReadings(result.sweatRateLph)}
    : formAction;

  return (
    <Sheet
      title={t('sweatTest.title')}
      isDirty={formState.isDirty}
      onClose={onClose}
      footer={
        <>
          <ErrorBanner error={saveSweatTest.error} />
          {formState.errors.root ? (
            <Banner color="danger" message={formState.errors.root.message} />
          ) : null}
          <Button {...primaryAction} isLoading={saveSweatTest.isPending} />
          {result ? (
            <Button
              variant="secondary"
              label={t('sweatTest.keep')}
              onPress={() => saveReadings()}
            />
          ) : null}
        </>
      }>
      {result ? (
        <>
          <SweatTestResult result={result} />
          <Button variant="link" label={t('sweatTest.edit')} onPress={() => setResult(null)} />
        </>
      ) : (
        <SweatTestFields control={control} isFluidRequired={hasBothWeights} />
      )}
    </Sheet>
  );
}
