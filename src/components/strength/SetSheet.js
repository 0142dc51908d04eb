import {useController, useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getCatalogEntry} from '../../domain/training/exercises';
import {ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {Sheet} from '../Sheet';
import {SwitchRow} from '../SwitchRow';
import {useToast} from '../Toast';
import {getExerciseName} from '../training/trainingText';
import {SetFields} from './SetFields';

/** Corrects a logged `set`, or adds one without an id. `correctSet` is from useCorrectSet. */
export function SetSheet({set, units, correctSet, onClose}) {
  const {t} = useTranslation('strength');
  const toast = useToast();
  const {measure} = getCatalogEntry(set.exerciseId);
  const {control, formState, handleSubmit} = useForm({
    defaultValues: {
      loadKg: set.loadKg ?? null,
      [measure]: set[measure],
      isHard: set.isHard ?? null,
    },
  });
  const {field: hardField} = useController({control, name: 'isHard'});

  const handleSave = handleSubmit(fields => correctSet.mutate({set, fields}, {onSuccess: onClose}));
  const handleDeleted = undo => {
    toast.showUndo(t('sheet.deleted'), undo);
    onClose();
  };

  const footer = (
    <>
      <ErrorBanner error={correctSet.error} />
      <Button label={t('sheet.save')} isLoading={correctSet.isPending} onPress={handleSave} />
      {set.id ? (
        <Button
          variant="danger"
          label={t('sheet.delete')}
          isDisabled={correctSet.isPending}
          onPress={() => correctSet.mutate({set, fields: null}, {onSuccess: handleDeleted})}
        />
      ) : null}
    </>
  );
  return (
    <Sheet
      overline={t(set.id ? 'sheet.correct' : 'sheet.add')}
      title={getExerciseName(set.exerciseId)}
      isDirty={formState.isDirty}
      footer={footer}
      onClose={onClose}>
      <SetFields control={control} exerciseId={set.exerciseId} units={units} />
      <SwitchRow
        title={t('hard.label')}
        subtitle={t('hard.hint')}
        value={Boolean(hardField.value)}
        onChange={hardField.onChange}
      />
    </Sheet>
  );
}
