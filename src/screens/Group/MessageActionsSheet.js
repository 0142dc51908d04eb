import Ban from 'lucide-react-native/icons/ban';
import Flag from 'lucide-react-native/icons/flag';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import Trash from 'lucide-react-native/icons/trash';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ErrorBanner} from '../../components/Banner';
import {Button} from '../../components/Button';
import {getRiderName} from '../../components/groups/groupText';
import {MutationConfirmSheet} from '../../components/groups/MutationConfirmSheet';
import {Sheet} from '../../components/Sheet';
import {Text} from '../../components/Text';
import {useToast} from '../../components/Toast';
import {
  useBlockRider,
  useDeleteMessage,
  useReportMessage,
  useRetryMessage,
} from '../../data/hooks/groups/useChatMutations';
import {formatDate, formatLocalTime, joinDetails} from '../../i18n/format';

export function MessageActionsSheet({message, isOwner, onClose}) {
  const {t} = useTranslation('groups');
  const toast = useToast();
  const retryMessage = useRetryMessage(message);
  const deleteMessage = useDeleteMessage(message);
  const reportMessage = useReportMessage(message);
  const blockRider = useBlockRider(message.userId);
  const [confirmingKey, setConfirmingKey] = useState(null);

  const name = getRiderName(message);
  const {isOwn} = message;
  const actions = [
    !isOwn && {textKey: 'report', icon: Flag, variant: 'secondary', mutation: reportMessage},
    !isOwn && {textKey: 'block', icon: Ban, variant: 'danger', mutation: blockRider},
    (isOwn || isOwner) && {
      textKey: 'deleteMessage',
      icon: Trash,
      variant: 'danger',
      mutation: deleteMessage,
    },
  ].filter(Boolean);

  const handleConfirmed = () => {
    onClose();
    toast.showMessage(t(`confirm.${confirmingKey}.success`, {name}));
  };

  return (
    <Sheet
      overline={joinDetails(
        formatDate(message.createdAt, 'medium'),
        formatLocalTime(message.createdAt),
      )}
      title={message.isOwn ? t('chat.ownMessage') : name}
      onClose={onClose}
      footer={
        <>
          {message.delivery === 'failed' ? (
            <>
              <ErrorBanner error={retryMessage.error ?? {code: message.errorCode}} />
              <Button
                icon={RotateCw}
                label={t('chat.retry')}
                onPress={() => retryMessage.mutate(undefined, {onSuccess: onClose})}
              />
            </>
          ) : null}
          {actions.map(({textKey, icon, variant}) => (
            <Button
              key={textKey}
              icon={icon}
              variant={variant}
              label={t(`chat.${textKey}`)}
              onPress={() => setConfirmingKey(textKey)}
            />
          ))}
        </>
      }>
      <Text selectable>{message.text}</Text>
      {confirmingKey ? (
        <MutationConfirmSheet
          textKey={confirmingKey}
          name={name}
          mutation={actions.find(({textKey}) => textKey === confirmingKey).mutation}
          onSuccess={handleConfirmed}
          onClose={() => setConfirmingKey(null)}
        />
      ) : null}
    </Sheet>
  );
}
