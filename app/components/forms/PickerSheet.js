import { BottomSheetFlatList } from '@gorhom/bottom-sheet';
import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { spacing } from '../../design-system/tokens';
import { normalizeSearchText } from '../../domain/text';
import { Divider, Icon, ListRow, Text } from '../base';
import { QueryView, Sheet, Skeleton, SkeletonGroup } from '../feedback';
import { SearchInput } from './SearchInput';

/**
 * A searchable list of `{ id, name }` options: fixed `options`, or the data of `query`.
 * It filters them itself, unless `onSearch` hands the search to the server.
 */
export function PickerSheet({ title, onClose, ...listProps }) {
  return (
    <Sheet title={title} onClose={onClose} isTall>
      <OptionList {...listProps} />
    </Sheet>
  );
}

function OptionList({
  options,
  query = { data: options },
  selectedId,
  getSubtitle,
  onSearch,
  onSelect,
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const [search, setSearch] = useState('');
  const allOptions = query.data ?? [];

  function changeSearch(text) {
    setSearch(text);
    onSearch?.(text);
  }

  return (
    <>
      <SearchInput placeholder={t('common.search')} value={search} onChangeText={changeSearch} />
      <BottomSheetFlatList
        data={onSearch ? allOptions : filterOptions(allOptions, search)}
        keyExtractor={(option) => String(option.id)}
        keyboardShouldPersistTaps="handled"
        initialNumToRender={16}
        ItemSeparatorComponent={Divider}
        contentContainerStyle={{ paddingBottom: insets.bottom + spacing.xl }}
        renderItem={({ item: option }) => (
          <ListRow
            role="radio"
            aria-checked={option.id === selectedId}
            title={option.name}
            subtitle={getSubtitle?.(option)}
            trailing={option.id === selectedId && <Icon icon={Check} color="brand" />}
            hasChevron={false}
            onPress={() => onSelect(option)}
          />
        )}
        ListEmptyComponent={
          <QueryView query={query} skeleton={<OptionsSkeleton />}>
            {() => (
              <Text color="secondaryText" align="center">
                {t('common.noMatches')}
              </Text>
            )}
          </QueryView>
        }
      />
    </>
  );
}

/** Ignores spaces and hyphens, so "cx5" finds "CX-5". The "other" entry always stays. */
function filterOptions(options, search) {
  const getKey = (text) => normalizeSearchText(text).replace(/[\s-]/g, '');
  const searchKey = getKey(search);
  return options.filter((option) => option.is_other || getKey(option.name).includes(searchKey));
}

function OptionsSkeleton() {
  return (
    <SkeletonGroup gap="xxl">
      {['60%', '45%', '70%', '50%'].map((width) => (
        <Skeleton key={width} width={width} height={18} />
      ))}
    </SkeletonGroup>
  );
}
