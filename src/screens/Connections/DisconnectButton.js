import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {ConfirmSheet} from '../../components/ConfirmSheet';
import {getConnectionName} from '../../components/connections/connectionText';

/** Runs `mutation` after a confirmation that says what happens to the imported values. */
export function DisconnectButton({connection, mutation}) {
  const {t} = useTranslation('connections');
  const [isConfirming, setIsConfirming] = useState(false);

  const name = getConnectionName(connection);

  const handleClose = () => {
    mutation.reset();
    setIsConfirming(false);
  };

  return (
    <>
      <Button
        isCompact
        variant="secondary"
        label={t('disconnect.action')}
        aria-label={t('disconnect.label', {name})}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming ? (
        <ConfirmSheet
          title={t('disconnect.title', {name})}
          message={t(`disconnect.${connection.provider}.message`, {name})}
          confirmLabel={t(`disconnect.${connection.provider}.confirm`)}
          isPending={mutation.isPending}
          error={mutation.error}
          onConfirm={() => mutation.mutate(undefined, {onSuccess: handleClose})}
          onClose={handleClose}
        />
      ) : null}
    </>
  );
}
