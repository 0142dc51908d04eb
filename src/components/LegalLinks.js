import {useTranslation} from 'react-i18next';
import {Button} from './Button';
import {Row} from './Stack';

/** `config` and `links` are the services of those names. */
export function LegalLinks({config, links}) {
  const {t} = useTranslation('entry');
  return (
    <Row isWrapping gap="lg" style={{justifyContent: 'center'}}>
      <Button
        role="link"
        variant="link"
        label={t('legal.terms')}
        onPress={() => links.openUrl(config.termsUrl)}
      />
      <Button
        role="link"
        variant="link"
        label={t('legal.privacy')}
        onPress={() => links.openUrl(config.privacyUrl)}
      />
    </Row>
  );
}
