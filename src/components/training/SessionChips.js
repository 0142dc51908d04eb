import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {Row} from '../Stack';
import {StatusChip} from '../StatusChip';

export function TaperChip() {
  const {t} = useTranslation('training');
  return <StatusChip label={t('status.taper')} color="accentText" />;
}

export function SessionChips({session}) {
  const {t} = useTranslation('training');
  return (
    <Row gap="xs" isWrapping style={styles.chips}>
      {session.taper ? <TaperChip /> : null}
      {session.isLighter ? <StatusChip label={t('status.lighter')} color="warning" /> : null}
      {session.status === 'done' ? <StatusChip label={t('status.done')} color="positive" /> : null}
      {session.status === 'skipped' ? <StatusChip label={t('status.skipped')} /> : null}
    </Row>
  );
}

const styles = StyleSheet.create({
  chips: {flexShrink: 1},
});
