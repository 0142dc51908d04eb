import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {MIN_TOUCH_SIZE} from '../theme';
import {IconButton} from './IconButton';
import {Column, Row} from './Stack';
import {Text} from './Text';

/** The large title of a tab. `children` are its actions. */
export function TabHeader({overline, title, children}) {
  return (
    <Row align="flex-end" style={styles.tabHeader}>
      <Column isFlexible>
        <Text variant="overline" color="secondaryText">
          {overline}
        </Text>
        <Text role="heading" variant="title">
          {title}
        </Text>
      </Column>
      {children}
    </Row>
  );
}

/** The title of a pushed screen, with a back arrow for `onBack` or a cross for `onClose`. */
export function StackHeader({title, onBack, onClose, children}) {
  const {t} = useTranslation();
  return (
    <Row>
      {onClose ? (
        <IconButton icon={X} label={t('actions.close')} onPress={() => onClose()} />
      ) : (
        <IconButton icon={ChevronLeft} label={t('actions.back')} onPress={() => onBack()} />
      )}
      <Column isFlexible>
        {title ? (
          <Text role="heading" variant="rowTitle" align="center" numberOfLines={2}>
            {title}
          </Text>
        ) : null}
      </Column>
      <Row style={styles.actions}>{children}</Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  tabHeader: {paddingHorizontal: 4},
  actions: {minWidth: MIN_TOUCH_SIZE, justifyContent: 'flex-end'},
});
