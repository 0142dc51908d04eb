import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {Card} from '../../components/Card';
import {useHasLargeText} from '../../components/fontScale';
import {Icon} from '../../components/Icon';
import {ListRow} from '../../components/ListRow';
import {Sheet} from '../../components/Sheet';
import {Column, Row} from '../../components/Stack';
import {Text} from '../../components/Text';
import {Touchable} from '../../components/Touchable';
import {IMPORT_FIELDS, REQUIRED_IMPORT_FIELDS} from '../../domain/raceImport/columnMapping';
import {joinDetails} from '../../i18n/format';
import {createStyleHook, RADII, SPACING} from '../../theme';

const SAMPLE_ROW_COUNT = 3;

/** Shows the column of each field. `onChange(field, index)` gets a null index for no column. */
export function ColumnMapping({table, mapping, onChange}) {
  const {t} = useTranslation('events');
  const [openField, setOpenField] = useState(null);

  const columns = table.headers.map((header, index) => ({
    index,
    title: header || t('import.numberedColumn', {number: index + 1}),
    subtitle: joinDetails(...table.rows.slice(0, SAMPLE_ROW_COUNT).map(row => row.cells[index])),
  }));
  const handleSelect = index => {
    onChange(openField, index);
    setOpenField(null);
  };

  return (
    <Card>
      <Text role="heading" variant="overline" color="secondaryText">
        {t('import.columns')}
      </Text>
      <Row isWrapping align="stretch">
        {IMPORT_FIELDS.map(field => (
          <FieldTile
            key={field}
            field={field}
            column={columns[mapping[field]]}
            onPress={() => setOpenField(field)}
          />
        ))}
      </Row>
      {openField ? (
        <Sheet
          overline={t('import.columnQuestion')}
          title={t(`import.fields.${openField}`)}
          onClose={() => setOpenField(null)}>
          {[...columns, {index: null, title: t('import.noColumn')}].map(({index, ...rowProps}) => (
            <ListRow
              key={index ?? 'none'}
              {...rowProps}
              role="radio"
              aria-checked={index === mapping[openField]}
              accessory={
                index === mapping[openField] ? <Icon icon={Check} color="accentText" /> : false
              }
              onPress={() => handleSelect(index)}
            />
          ))}
        </Sheet>
      ) : null}
    </Card>
  );
}

function FieldTile({field, column, onPress}) {
  const {t} = useTranslation('events');
  const styles = useStyles();
  const hasLargeText = useHasLargeText();
  const placeholder = REQUIRED_IMPORT_FIELDS.includes(field)
    ? {title: t('import.chooseColumn'), color: 'danger'}
    : {title: t('import.noColumn'), color: 'secondaryText'};
  const {title, color} = column ?? placeholder;
  return (
    <Touchable style={[styles.tile, {flexBasis: hasLargeText ? '100%' : '40%'}]} onPress={onPress}>
      <Column isFlexible>
        <Text variant="caption" color="secondaryText">
          {t(`import.fields.${field}`)}
        </Text>
        <Text variant="label" color={color} numberOfLines={1}>
          {title}
        </Text>
      </Column>
      <Icon icon={ChevronDown} color="secondaryText" size={16} />
    </Touchable>
  );
}

const useStyles = createStyleHook(({colors}) => ({
  tile: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADII.field,
    backgroundColor: colors.fill,
  },
}));
