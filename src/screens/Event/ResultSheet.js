import {useForm, useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {NumberScale} from '../../components/NumberScale';
import {FinishFields} from '../../components/rides/FinishFields';
import {formatPosition} from '../../components/rides/rideText';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';

const TOP_POSITIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10];

const pickResultFields = ({raceOutcome = null, position = null, fieldSize = null}) => ({
  raceOutcome,
  position,
  fieldSize,
});

/**
 * Edits the outcome, position and field size of `result`, with `suggestions` where it has none. It
 * saves the changes as the `fields` of `mutation`, beside its other `variables`.
 */
export function ResultSheet({
  result,
  suggestions,
  mutation,
  variables,
  undecidedLabel,
  getHint,
  ...sheetProps
}) {
  const {t} = useTranslation('rides');
  const toast = useToast();
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: pickResultFields({...suggestions, ...result}),
  });
  const [raceOutcome, position] = useWatch({control, name: ['raceOutcome', 'position']});

  const handleSaved = undo => {
    sheetProps.onClose();
    toast.showUndo(t('result.saved'), undo);
  };
  const handleSave = handleSubmit(values => {
    // Saving confirms the suggestions, and keeps what another phone changed meanwhile.
    const fields = {
      ...pickResultFields({...suggestions, ...result}),
      ...pickDirtyValues(values, formState),
    };
    mutation.mutate({...variables, fields}, {onSuccess: handleSaved});
  });

  return (
    <Sheet
      {...sheetProps}
      isDirty={formState.isDirty}
      footer={
        <>
          <ErrorBanner error={mutation.error} />
          <Button label={t('result.save')} isLoading={mutation.isPending} onPress={handleSave} />
        </>
      }>
      <FinishFields control={control} undecidedLabel={undecidedLabel} isFieldSizeOptional>
        <NumberScale
          label={t('events:parts.topPositions')}
          options={TOP_POSITIONS.map(value => ({value, label: formatPosition(value)}))}
          value={position}
          keyStyle={styles.key}
          onChange={value => setValue('position', value, {shouldDirty: true, shouldValidate: true})}
        />
      </FinishFields>
      {getHint ? (
        <Text variant="caption" color="secondaryText">
          {getHint(raceOutcome)}
        </Text>
      ) : null}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  key: {flexBasis: '17%'},
});
