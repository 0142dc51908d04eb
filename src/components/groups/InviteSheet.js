import CircleCheck from 'lucide-react-native/icons/circle-check';
import Mail from 'lucide-react-native/icons/mail';
import Share from 'lucide-react-native/icons/share';
import {useForm} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import fieldBounds from '../../domain/fieldBounds.json';
import {getErrorMessage} from '../../i18n';
import {Banner, ErrorBanner} from '../Banner';
import {Button} from '../Button';
import {TextField} from '../form/TextField';
import {Sheet} from '../Sheet';
import {Text} from '../Text';
import {JoinCode} from './JoinCode';

/** `getJoinUrl`, `emailInvitation` and `shareInvitation` come from useInvitations. */
export function InviteSheet({group, getJoinUrl, emailInvitation, shareInvitation, onClose}) {
  const {t} = useTranslation('groups');
  const {control, formState, handleSubmit, resetField, setError} = useForm({
    defaultValues: {email: ''},
  });
  const {isDirty, isSubmitSuccessful} = formState;

  const showFailure = error =>
    setError('email', {
      message:
        error.code === 'validation_failed' ? t('invite.invalidEmail') : getErrorMessage(error),
    });
  const handleSend = handleSubmit(({email}) =>
    emailInvitation.mutateAsync(email.trim()).then(() => resetField('email'), showFailure),
  );
  const handleShare = () =>
    shareInvitation.mutate(
      t('invite.shareText', {name: group.name, code: group.code, url: getJoinUrl(group.code)}),
    );

  return (
    <Sheet
      overline={group.name}
      title={t('invite.title')}
      isDirty={isDirty}
      onClose={onClose}
      footer={
        <Button
          variant="secondary"
          icon={Mail}
          label={t('invite.send')}
          isLoading={emailInvitation.isPending}
          onPress={handleSend}
        />
      }>
      <Text color="secondaryText">{t('invite.instructions')}</Text>
      <JoinCode code={group.code} />
      <Button icon={Share} label={t('invite.share')} onPress={handleShare} />
      <ErrorBanner error={shareInvitation.error} />
      <TextField
        control={control}
        name="email"
        label={t('invite.email')}
        placeholder={t('invite.emailPlaceholder')}
        bounds={fieldBounds.InvitationRequest.email}
        isRequired
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        onSubmitEditing={handleSend}
      />
      {isSubmitSuccessful && !isDirty ? (
        <Banner
          icon={CircleCheck}
          color="positive"
          message={t('invite.sent', {email: emailInvitation.variables})}
        />
      ) : null}
    </Sheet>
  );
}
