import {useTranslation} from 'react-i18next';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {SheetFrame} from './SheetFrame';
import {Text} from './Text';

/** Asks before an action. It is open while mounted. */
export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = true,
  isPending,
  error,
  onConfirm,
  onClose,
}) {
  const {t} = useTranslation();
  return (
    <SheetFrame
      title={title}
      onClose={() => onClose()}
      footer={
        <>
          <ErrorBanner error={error} />
          <Button
            variant={isDestructive ? 'danger' : 'primary'}
            label={confirmLabel}
            isLoading={isPending}
            onPress={() => onConfirm()}
          />
          <Button
            variant="secondary"
            label={cancelLabel ?? t('actions.cancel')}
            isDisabled={isPending}
            onPress={() => onClose()}
          />
        </>
      }>
      <Text color="secondaryText">{message}</Text>
    </SheetFrame>
  );
}

export function DiscardSheet({onDiscard, onClose}) {
  const {t} = useTranslation();
  return (
    <ConfirmSheet
      title={t('discard.title')}
      message={t('discard.message')}
      confirmLabel={t('discard.confirm')}
      cancelLabel={t('discard.cancel')}
      onConfirm={onDiscard}
      onClose={onClose}
    />
  );
}
