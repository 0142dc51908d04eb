import ExternalLink from 'lucide-react-native/icons/external-link';
import {useTranslation} from 'react-i18next';
import {Icon} from '../Icon';
import {ListRow} from '../ListRow';
import {useToast} from '../Toast';

/** A row that opens `url` in another app. `links` is the service of that name. */
export function ExternalLinkRow({url, links, ...rowProps}) {
  const {t} = useTranslation('settings');
  const toast = useToast();
  return (
    <ListRow
      {...rowProps}
      role="link"
      trailing={<Icon icon={ExternalLink} color="secondaryText" size={18} />}
      onPress={() => links.openUrl(url).catch(() => toast.showMessage(t('linkFailed')))}
    />
  );
}
