import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {useUnguardedExit} from '../hooks/useUnguardedExit';
import {AddedBar} from './AddedBar';
import {AddFoodHeader} from './AddFoodHeader';
import {BackgroundEstimateBanner} from './BackgroundEstimateBanner';
import {DescribePanel} from './DescribePanel';
import {EstimateSheets} from './EstimateSheets';
import {CAMERA_MODES, ModeSelector} from './ModeSelector';
import {PhotoPanel} from './PhotoPanel';
import {ScanPanel} from './ScanPanel';
import {SearchPanel} from './SearchPanel';
import {useEntryTarget} from './useEntryTarget';
import {useEstimateRequest} from './useEstimateRequest';

/** The route params are `{meal, pastDate?, mode?}`. Without `mode`, no keyboard opens. */
export function AddFoodScreen({navigation, route: {params}}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const {permission, requestPermission} = useCameraPermission();
  const [target, setMeal] = useEntryTarget(params);
  const [selectedMode, setSelectedMode] = useState(params.mode ?? 'search');
  const [allAdditions, setAllAdditions] = useState([]);
  const [isExiting, exitScreen] = useUnguardedExit();
  // Held here, so that a description and a running estimate survive a change of mode.
  const descriptionForm = useForm({defaultValues: {text: ''}});
  const estimateByMode = {photo: useEstimateRequest(), describe: useEstimateRequest()};

  const {isDirty: isDescriptionTyped} = descriptionForm.formState;
  const needsCamera = CAMERA_MODES.includes(selectedMode);
  const mode = needsCamera && permission === 'denied' ? 'search' : selectedMode;
  const additions = allAdditions.filter(addition => addition.target.date === target.date);

  useEffect(() => {
    if (needsCamera && permission === 'undetermined') {
      requestPermission();
    }
  }, [needsCamera, permission, requestPermission]);

  const changeMode = nextMode => {
    if (estimateByMode[mode]?.isError) {
      estimateByMode[mode].reset();
    }
    setSelectedMode(nextMode);
  };
  const recordAddition = addition => {
    // A description that was abandoned for another way of logging needs no confirmation.
    descriptionForm.reset(descriptionForm.getValues());
    setAllAdditions(previous => [...previous, {...addition, target}]);
  };
  const recordDescribedAddition = addition => {
    descriptionForm.reset({text: ''});
    recordAddition(addition);
  };
  const undoAddition = addition => {
    setAllAdditions(previous => previous.filter(other => other !== addition));
    addition.undo().catch(toast.showError);
  };
  const closeWithAddition = ({name, undo}) => {
    toast.showUndo(t('added', {name}), undo);
    exitScreen();
  };
  const openDescription = query => {
    if (isDescriptionTyped) {
      descriptionForm.setValue('text', `${descriptionForm.getValues('text')}\n${query}`.trim());
    } else {
      descriptionForm.reset({text: query});
    }
    setSelectedMode('describe');
  };

  return (
    <Screen
      requiresConnection
      header={
        <>
          <AddFoodHeader target={target} onMealChange={setMeal} onClose={navigation.goBack} />
          <ModeSelector
            mode={mode}
            isCameraDenied={permission === 'denied'}
            onChange={changeMode}
          />
        </>
      }
      footer={
        additions.length > 0 ? (
          <AddedBar
            addition={additions.at(-1)}
            onUndo={() => undoAddition(additions.at(-1))}
            onDone={() => navigation.goBack()}
          />
        ) : null
      }>
      {Object.entries(estimateByMode).map(([estimateMode, estimate]) =>
        estimateMode === mode ? null : (
          <BackgroundEstimateBanner key={estimateMode} estimate={estimate} />
        ),
      )}
      {mode === 'search' ? (
        <SearchPanel
          target={target}
          autoFocus={params.mode === 'search'}
          additions={additions}
          onUndo={undoAddition}
          onDescribe={openDescription}
          onAdded={recordAddition}
        />
      ) : null}
      {mode === 'scan' ? <ScanPanel target={target} onAdded={closeWithAddition} /> : null}
      {mode === 'photo' ? (
        <PhotoPanel estimate={estimateByMode.photo} onSearch={() => changeMode('search')} />
      ) : null}
      {mode === 'describe' ? (
        <DescribePanel form={descriptionForm} estimate={estimateByMode.describe} />
      ) : null}
      <EstimateSheets
        estimate={estimateByMode.photo}
        target={target}
        onAdded={mode === 'photo' ? closeWithAddition : recordAddition}
      />
      <EstimateSheets
        estimate={estimateByMode.describe}
        target={target}
        onAdded={recordDescribedAddition}
      />
      {isExiting ? null : <DiscardGuard control={descriptionForm.control} />}
    </Screen>
  );
}
