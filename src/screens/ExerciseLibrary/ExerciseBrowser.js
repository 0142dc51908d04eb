import {FlashList} from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {ScrollView, StyleSheet} from 'react-native';
import {Button} from '../../components/Button';
import {ChipGroup} from '../../components/ChipGroup';
import {EmptyState} from '../../components/EmptyState';
import {useHasLargeText} from '../../components/fontScale';
import {InputBox} from '../../components/form/InputBox';
import {Screen} from '../../components/Screen';
import {getExerciseName} from '../../components/training/trainingText';
import {useRiderProfile} from '../../data/hooks/useRiderProfile';
import {EXERCISE_CATEGORIES, hasEquipmentFor, searchCatalog} from '../../domain/training/exercises';
import {SPACING} from '../../theme';
import {ExerciseTile, TILE_MARGIN} from './ExerciseTile';

const MAX_QUERY_LENGTH = 100;

/** A screen that searches the catalog. With `selectedIds`, its tiles are a multiple choice. */
export function ExerciseBrowser({header, footer, selectedIds, onPressExercise}) {
  const {t} = useTranslation('training');
  const profile = useRiderProfile();
  const hasLargeText = useHasLargeText();
  const [query, setQuery] = useState('');
  const [filter, setFilter] = useState('all');

  const filterOptions = [
    {value: 'all', label: t('library.all'), isIncluded: () => true},
    {
      value: 'available',
      label: t('library.available'),
      isIncluded: entry => hasEquipmentFor(entry, profile.equipment),
    },
    ...EXERCISE_CATEGORIES.map(category => ({
      value: category,
      label: t(`category.${category}`),
      isIncluded: entry => entry.category === category,
    })),
  ];
  const entries = searchCatalog(query, ({id, category, equipment, trainedAreas}) =>
    [
      getExerciseName(id),
      t(`category.${category}`),
      t(`equipment.${equipment}`),
      ...trainedAreas.map(area => t(`trainedAreas.${area}`)),
    ].join('|'),
  ).filter(filterOptions.find(option => option.value === filter).isIncluded);

  const handleClear = () => {
    setQuery('');
    setFilter('all');
  };

  const searchHeader = (
    <>
      {header}
      <InputBox
        icon={Search}
        label={t('library.search')}
        placeholder={t('library.search')}
        value={query}
        maxLength={MAX_QUERY_LENGTH}
        autoCapitalize="none"
        autoCorrect={false}
        clearButtonMode="while-editing"
        enterKeyHint="search"
        onChangeText={setQuery}
      />
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.filters}
        contentContainerStyle={styles.filterContent}>
        <ChipGroup
          label={t('library.filter')}
          options={filterOptions}
          value={filter}
          onChange={setFilter}
        />
      </ScrollView>
    </>
  );
  const emptyState = (
    <EmptyState icon={Search} title={t('library.emptyTitle')} message={t('library.emptyMessage')}>
      <Button variant="link" label={t('library.clear')} onPress={handleClear} />
    </EmptyState>
  );

  return (
    <Screen isScrollable={false} header={searchHeader} footer={footer}>
      <FlashList
        key={`${filter}:${query}`}
        data={entries}
        numColumns={hasLargeText ? 1 : 2}
        keyExtractor={entry => entry.id}
        renderItem={({item}) => (
          <ExerciseTile
            entry={item}
            selectedIds={selectedIds}
            onPress={() => onPressExercise(item.id)}
          />
        )}
        ListEmptyComponent={emptyState}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.grid}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: {marginHorizontal: -SPACING.lg},
  filterContent: {paddingHorizontal: SPACING.lg},
  grid: {paddingHorizontal: SPACING.lg - TILE_MARGIN, paddingBottom: SPACING.xl},
});
