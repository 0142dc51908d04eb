import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {getErrorMessage} from '../../i18n';
import {Button} from '../Button';
import {TextField} from '../form/TextField';
import {Sheet} from '../Sheet';

/** Edits one name. `saveName` is a mutation that takes it. */
export function NameSheet({title, initialName, saveName, onClose, ...fieldProps}) {
  const {t} = useTranslation();
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    defaultValues: {name: initialName},
  });

  const showFailure = error => setError('name', {message: getErrorMessage(error)});
  const handleSave = handleSubmit(({name}) =>
    saveName.mutateAsync(name).then(onClose, showFailure),
  );

  return (
    <Sheet
      title={title}
      isDirty={formState.isDirty}
      onShow={() => setFocus('name')}
      onClose={onClose}
      footer={
        <Button label={t('actions.save')} isLoading={saveName.isPending} onPress={handleSave} />
      }>
      <TextField
        control={control}
        name="name"
        isRequired
        autoCapitalize="words"
        returnKeyType="done"
        onSubmitEditing={handleSave}
        {...fieldProps}
      />
    </Sheet>
  );
}
