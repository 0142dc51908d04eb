import {useNavigation} from '@react-navigation/native';
import {Button} from '../../components/Button';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';

/** `form` is the result of useForm, and `onSave(values)` returns a promise. */
export function FormScreen({form, title, saveLabel, onSave, children}) {
  const navigation = useNavigation();
  const toast = useToast();
  const handleSave = form.handleSubmit(values => onSave(values).catch(toast.showError));
  return (
    <Screen
      header={<StackHeader title={title} onClose={navigation.goBack} />}
      footer={
        <Button label={saveLabel} isLoading={form.formState.isSubmitting} onPress={handleSave} />
      }>
      {children}
      <DiscardGuard control={form.control} />
    </Screen>
  );
}
