import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Card} from '../../components/Card';
import {DiscardGuard} from '../../components/form/DiscardGuard';
import {pickDirtyValues} from '../../components/form/pickDirtyValues';
import {BodyFields} from '../../components/profile/BodyFields';
import {ProfileChoiceField} from '../../components/profile/ProfileChoiceField';
import {RoutineFields} from '../../components/profile/RoutineFields';
import {Screen} from '../../components/Screen';
import {StackHeader} from '../../components/ScreenHeader';
import {useToast} from '../../components/Toast';
import {useRiderProfile, useSaveProfile, useUnits} from '../../data/hooks/useRiderProfile';

const CHOICE_NAMES = ['discipline', 'skill', 'goal'];

export function EditProfileScreen({navigation}) {
  const {t} = useTranslation('profile');
  const toast = useToast();
  const profile = useRiderProfile();
  const units = useUnits();
  const saveProfile = useSaveProfile();
  const {control, formState, handleSubmit, setValue} = useForm({
    defaultValues: {...profile, unitSystem: units.system},
  });

  const handleSave = handleSubmit(values =>
    saveProfile
      .mutateAsync(pickDirtyValues(values, formState))
      .then(navigation.goBack, toast.showError),
  );

  return (
    <Screen
      header={<StackHeader title={t('title')} onClose={navigation.goBack} />}
      footer={
        <Button label={t('actions.save')} isLoading={saveProfile.isPending} onPress={handleSave} />
      }>
      <Card>
        <BodyFields control={control} />
      </Card>
      {CHOICE_NAMES.map(name => (
        <Card key={name}>
          <ProfileChoiceField control={control} name={name} isCompact />
        </Card>
      ))}
      <Card>
        <RoutineFields control={control} setValue={setValue} />
      </Card>
      <DiscardGuard control={control} />
    </Screen>
  );
}
