import {useTranslation} from 'react-i18next';
import {Button} from '../../components/Button';
import {Column} from '../../components/Stack';
import {Text} from '../../components/Text';

export function EmptyChat({group, onInvite}) {
  const {t} = useTranslation('groups');
  const isOnlyMember = group.members.length === 1;
  return (
    <Column gap="lg" align="center">
      <Column gap="xs">
        <Text role="heading" variant="heading" align="center">
          {t(isOnlyMember ? 'chat.aloneTitle' : 'chat.emptyTitle')}
        </Text>
        <Text color="secondaryText" align="center">
          {t(isOnlyMember ? 'chat.aloneMessage' : 'chat.emptyMessage')}
        </Text>
      </Column>
      {isOnlyMember ? <Button label={t('chat.aloneAction')} onPress={onInvite} /> : null}
    </Column>
  );
}
