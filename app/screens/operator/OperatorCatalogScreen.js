import Plus from 'lucide-react-native/icons/plus';
import Search from 'lucide-react-native/icons/search';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/base';
import { CatalogRow } from '../../components/catalog/CatalogRow';
import { MakeSheet } from '../../components/catalog/MakeSheet';
import { EmptyState, PagedList } from '../../components/feedback';
import { SearchInput } from '../../components/forms';
import { Screen } from '../../components/navigation';
import { formatAliases } from '../../domain/catalogEditing';
import { normalizeSearchText } from '../../domain/text';
import { useEditableMakes } from '../../hooks/catalogEditing';

export function OperatorCatalogScreen({ navigation }) {
  const { t } = useTranslation();
  const makes = useEditableMakes();
  const [search, setSearch] = useState('');
  const [isAdding, setIsAdding] = useState(false);

  function openMake(make) {
    navigation.navigate('OperatorMake', { makeId: make.id });
  }

  function matchesSearch(make) {
    const names = formatAliases([make.name, ...make.aliases]);
    return normalizeSearchText(names).includes(normalizeSearchText(search));
  }

  return (
    <Screen
      title={t('catalog.catalogTitle')}
      isScrollable={false}
      footer={<Button icon={Plus} label={t('catalog.addMake')} onPress={() => setIsAdding(true)} />}
    >
      <PagedList
        query={makes}
        data={makes.data?.filter(matchesSearch) ?? []}
        gap="sm"
        header={
          <SearchInput
            placeholder={t('catalog.searchMake')}
            value={search}
            onChangeText={setSearch}
          />
        }
        renderItem={({ item: make }) => (
          <CatalogRow
            title={make.name}
            subtitle={formatAliases(make.aliases)}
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
