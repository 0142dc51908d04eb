import ScanBarcode from 'lucide-react-native/icons/scan-barcode';
import {useTranslation} from 'react-i18next';
import {Banner} from '../../components/Banner';
import {Card} from '../../components/Card';
import {SearchResults} from '../../components/food/SearchResults';
import {ListRow} from '../../components/ListRow';
import {Spinner} from '../../components/Spinner';
import {useBarcodeLookup} from '../../data/hooks/food/useBarcodeLookup';
import {useFoodSearch} from '../../data/hooks/food/useFoodSearch';
import {normalizeBarcode} from '../../domain/food/barcode';
import {LookupSheets} from './LookupSheets';

const DIGITS_PATTERN = /^(\d[\s-]*){8,}$/;

/** The results for a non-empty `query`, which is a name or a barcode. */
export function QueryResults({query, listProps, ...sheetProps}) {
  const {t} = useTranslation('food');
  const lookup = useBarcodeLookup();

  const barcode = normalizeBarcode(query);
  if (!barcode) {
    return DIGITS_PATTERN.test(query) ? (
      <Banner icon={ScanBarcode} color="accentText" message={t('scan.incompleteCode')} />
    ) : (
      <NameResults query={query} listProps={listProps} />
    );
  }
  return (
    <Card>
      <ListRow
        icon={ScanBarcode}
        title={t('scan.lookUpQuery')}
        trailing={lookup.isPending ? <Spinner /> : null}
        onPress={() => lookup.mutate(barcode)}
      />
      <LookupSheets {...sheetProps} lookup={lookup} />
    </Card>
  );
}

function NameResults({query, listProps}) {
  const {t} = useTranslation('food');
  const search = useFoodSearch(query);
  return <SearchResults search={search} emptyMessage={t('search.noMatchMessage')} {...listProps} />;
}
