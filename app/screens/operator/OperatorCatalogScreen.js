import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Button, Column } from '../../components/base';
import { GroupedList } from '../../components/catalog/GroupedList';
import { MakeRow } from '../../components/catalog/MakeRow';
import { MakeSheet } from '../../components/catalog/MakeSheet';
import { EmptyState } from '../../components/feedback';
import { SearchInput } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { SectionChips } from '../../components/navigation/SectionChips';
import { spacing } from '../../design-system/tokens';
import { getIndexLetter, matchesSearch } from '../../domain/catalogEditing';
import { useEditableMakes, useMakeVehicleTypes } from '../../hooks/catalogEditing';

export function OperatorCatalogScreen({ navigation }) {
  const { t } = useTranslation();
  const makes = useEditableMakes();
  const { getVehicleTypes, isLoaded: hasVehicleTypes } = useMakeVehicleTypes();
  const [search, setSearch] = useState('');
  const [typeFilter, setTypeFilter] = useState('all');
  const [isAdding, setIsAdding] = useState(false);

  function openMake(make) {
    navigation.navigate('OperatorMake', { makeId: make.id });
  }

  // A search ignores the type, or a make of the other type would seem to be missing.
  const isSearching = search.trim() !== '';
  const shownMakes = makes.data?.filter((make) =>
    isSearching
      ? matchesSearch(make, search)
      : typeFilter === 'all' || getVehicleTypes(make)?.includes(typeFilter),
  );

  return (
    <Screen
      title={t('catalog.catalogTitle')}
      isScrollable={false}
      footer={<Button icon={Plus} label={t('catalog.addMake')} onPress={() => setIsAdding(true)} />}
    >
      <Column gap="sm" style={styles.filters}>
        <SearchInput
          placeholder={t('catalog.searchMake')}
          value={search}
          onChangeText={setSearch}
        />
        {hasVehicleTypes && !isSearching && (
          <SectionChips
            labels={t('catalog.typeFilters', { returnObjects: true })}
            section={typeFilter}
            onSelect={setTypeFilter}
          />
        )}
      </Column>
      <GroupedList
        key={typeFilter}
        query={makes}
        rows={shownMakes}
        getGroupTitle={getIndexLetter}
        renderRow={(make) => (
          <MakeRow
            make={make}
            vehicleTypes={getVehicleTypes(make)}
            onPress={() => openMake(make)}
          />
        )}
        empty={
          <EmptyState
            icon={Search}
            title={t('catalog.noMakesTitle')}
            message={t('catalog.noMakesMessage')}
          />
        }
      />
      {isAdding && (
        <MakeSheet
          make={{ name: search, aliases: [] }}
          onSaved={openMake}
          onClose={() => setIsAdding(false)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  filters: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.xs },
});
