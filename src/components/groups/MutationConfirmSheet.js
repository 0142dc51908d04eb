import {useTranslation} from 'react-i18next';
import {ConfirmSheet} from '../ConfirmSheet';

/** Asks before running `mutation`. `textKey` selects the wording, in which `name` is interpolated. */
export function MutationConfirmSheet({textKey, name, mutation, onSuccess, onClose}) {
  const {t} = useTranslation('groups');
  return (
    <ConfirmSheet
      title={t(`confirm.${textKey}.title`, {name})}
      message={t(`confirm.${textKey}.message`, {name})}
      confirmLabel={t(`confirm.${textKey}.action`)}
      cancelLabel={t([`confirm.${textKey}.cancel`, 'actions.cancel'])}
      isPending={mutation.isPending}
      error={mutation.error}
      onConfirm={() => mutation.mutateAsync().then(onSuccess ?? onClose, () => {})}
      onClose={() => {
        mutation.reset();
        onClose();
      }}
    />
  );
}
