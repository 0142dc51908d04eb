import {useEffect, useState} from 'react';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Screen} from '../../components/Screen';
import {useToast} from '../../components/Toast';
import {useCameraPermission} from '../../data/hooks/food/useCameraPermission';
import {AddedBar} from './AddedBar';
import {AddFoodHeader} from './AddFoodHeader';
import {DescribePanel} from './DescribePanel';
import {CAMERA_MODES, ModeSelector} from './ModeSelector';
import {PhotoPanel} from './PhotoPanel';
import {ScanPanel} from './ScanPanel';
import {SearchPanel} from './SearchPanel';
import {useEntryTarget} from './useEntryTarget';

/** The route params are `{meal, pastDate?, mode?}`. Without `mode`, no keyboard opens. */
export function AddFoodScreen({navigation, route: {params}}) {
  const {t} = useTranslation('food');
  const toast = useToast();
  const {permission, requestPermission} = useCameraPermission();
  const [target, setMeal] = useEntryTarget(params);
  const [selectedMode, setSelectedMode] = useState(params.mode ?? 'search');
  const [allAdditions, setAllAdditions] = useState([]);
  // Held here, so that a description survives a change of mode.
  const descriptionForm = useForm({defaultValues: {text: ''}});

  const needsCamera = CAMERA_MODES.includes(selectedMode);
  const mode = needsCamera && permission === 'denied' ? 'search' : selectedMode;
  const additions = allAdditions.filter(addition => addition.target.date === target.date);

  useEffect(() => {
    if (needsCamera && permission === 'undetermined') {
      requestPermission();
    }
  }, [needsCamera, permission, requestPermission]);

  const recordAddition = addition =>
    setAllAdditions(previous => [...previous, {...addition, target}]);
  const undoAddition = addition => {
    setAllAdditions(previous => previous.filter(other => other !== addition));
    addition.undo().catch(toast.showError);
  };
  const closeWithAddition = ({name, undo}) => {
    toast.showUndo(t('added', {name}), undo);
    navigation.goBack();
  };
  const openDescription = text => {
    if (!descriptionForm.getValues('text')) {
      descriptionForm.setValue('text', text);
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
            onChange={setSelectedMode}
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
      {mode === 'search' ? (
        <SearchPanel
          target={target}
          autoFocus={params.mode === 'search'}
          additions={additions}
          onDescribe={openDescription}
          onAdded={recordAddition}
        />
      ) : null}
      {mode === 'scan' ? <ScanPanel target={target} onAdded={closeWithAddition} /> : null}
      {mode === 'photo' ? (
        <PhotoPanel
          target={target}
          onAdded={closeWithAddition}
          onSearch={() => setSelectedMode('search')}
        />
      ) : null}
      {mode === 'describe' ? (
        <DescribePanel target={target} form={descriptionForm} onAdded={recordAddition} />
      ) : null}
      <DiscardGuard control={descriptionForm.control} />
    </Screen>
  );
}
