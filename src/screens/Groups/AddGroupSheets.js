import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {TextField} from '../../components/form/TextField';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useCreateGroup, useJoinGroup} from '../../data/hooks/groups/useGroupMutations';
import {useDisplayName} from '../../data/hooks/groups/useGroups';
import fieldBounds from '../../domain/fieldBounds.json';

const FIELD_ERROR_CODES = ['unknown_code', 'validation_failed'];

const NAME_FIELD = {name: 'name', bounds: fieldBounds.GroupRequest.name, autoCapitalize: 'words'};
const CODE_FIELD = {
  name: 'code',
  bounds: fieldBounds.JoinRequest.code,
  autoCapitalize: 'characters',
  autoCorrect: false,
};

export function CreateGroupSheet(props) {
  return (
    <AddGroupSheet textKey="create" field={NAME_FIELD} addGroup={useCreateGroup()} {...props} />
  );
}

export function JoinGroupSheet(props) {
  return <AddGroupSheet textKey="join" field={CODE_FIELD} addGroup={useJoinGroup()} {...props} />;
}

function AddGroupSheet({textKey, field, initialValue = '', addGroup, onAdded, onClose}) {
  const {t} = useTranslation('groups');
  const {control, formState, handleSubmit, setError, setFocus} = useForm({
    values: {[field.name]: initialValue, displayName: useDisplayName()},
    resetOptions: {keepDirtyValues: true},
  });

  const showFieldError = ({code}) => {
    if (FIELD_ERROR_CODES.includes(code)) {
      setError(field.name, {message: t([`${textKey}.${code}`, `errors.${code}`])});
    }
  };
  const handleAdd = handleSubmit(values =>
    addGroup.mutateAsync(values).then(onAdded, showFieldError),
  );
  const returnKeyProps = {
    returnKeyType: 'go',
    onSubmitEditing: addGroup.isPending ? undefined : handleAdd,
  };

  return (
    <Sheet
      title={t(`${textKey}.title`)}
      isDirty={Object.keys(formState.dirtyFields).length > 0}
      onShow={initialValue ? undefined : () => setFocus(field.name)}
      onClose={onClose}
      footer={
        <>
          {FIELD_ERROR_CODES.includes(addGroup.error?.code) ? null : (
            <ErrorBanner error={addGroup.error} />
          )}
          <Button
            label={t(`${textKey}.action`)}
            isLoading={addGroup.isPending}
            onPress={handleAdd}
          />
        </>
      }>
      <TextField
        control={control}
        label={t(`${textKey}.label`)}
        placeholder={t(`${textKey}.placeholder`)}
        isRequired
        {...returnKeyProps}
        {...field}
      />
      <TextField
        control={control}
        name="displayName"
        label={t('displayName.label')}
        hint={t('displayName.hint')}
        bounds={fieldBounds.DisplayNameRequest.displayName}
        isRequired
        autoCapitalize="words"
        {...returnKeyProps}
      />
      <Text variant="caption" color="secondaryText">
        {t('privacy')}
      </Text>
    </Sheet>
  );
}
