import { useTranslation } from 'react-i18next';
import { ActivityIndicator, FlatList, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, spacing } from '../../design-system/tokens';
import { useRefreshControl } from '../../hooks/refreshControl';
import { Button, Column } from '../base';
import { CacheAge } from './CacheAge';
import { QueryView } from './QueryView';

/**
 * A virtualised list over a `usePagedQuery`, with its skeleton, empty, error and offline states,
 * pull to refresh and endless scroll. Put it in a `<Screen isScrollable={false}>`.
 */
export function PagedList({
  query,
  header,
  footer,
  empty,
  skeleton,
  gap = 'md',
  ListComponent = FlatList,
  ...listProps
}) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const refreshControl = useRefreshControl(query.refetch);

  function fetchNextPage() {
    if (query.hasNextPage && !query.isFetchingNextPage) query.fetchNextPage();
  }

  return (
    <ListComponent
      data={query.data ?? []}
      keyExtractor={getRowId}
      refreshControl={refreshControl}
      onEndReached={query.isFetchNextPageError ? undefined : fetchNextPage}
      onEndReachedThreshold={2}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={[
        styles.content,
        { gap: spacing[gap], paddingBottom: insets.bottom + spacing.xl },
      ]}
      ListHeaderComponent={
        <Column gap="md">
          {header}
          <CacheAge query={query} />
        </Column>
      }
      ListEmptyComponent={
        <QueryView query={query} skeleton={skeleton}>
          {() => empty}
        </QueryView>
      }
      ListFooterComponent={
        <>
          {query.isFetchingNextPage && (
            <ActivityIndicator aria-label={t('common.loading')} color={colors.brand} />
          )}
          {query.isFetchNextPageError && (
            <Button variant="link" label={t('common.loadMore')} onPress={fetchNextPage} />
          )}
          {footer}
        </>
      }
      {...listProps}
    />
  );
}

function getRowId(row) {
  return String(row.id);
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: spacing.gutter },
});
