import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { Card, Column, Divider, Row, Text } from '../base';
import { PagedList, Skeleton, SkeletonGroup } from '../feedback';

const SKELETON_WIDTHS = ['45%', '60%', '35%', '55%', '40%'];

/**
 * A PagedList that looks like titled ListGroups and is still virtualised by row.
 * Consecutive `rows` with the same `getGroupTitle(row)` share a card.
 */
export function GroupedList({
  query,
  rows = query.data ?? [],
  getGroupTitle,
  renderRow,
  ...props
}) {
  const titles = rows.map(getGroupTitle);

  function renderItem({ item: row, index }) {
    const isFirst = titles[index] !== titles[index - 1];
    const isLast = titles[index] !== titles[index + 1];
    return (
      <>
        {isFirst && (
          <Text variant="captionStrong" color="secondaryText" role="heading" style={styles.title}>
            {titles[index]}
          </Text>
        )}
        <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
          {!isFirst && <Divider />}
          {renderRow(row)}
        </View>
      </>
    );
  }

  return (
    <PagedList
      query={query}
      data={rows}
      gap={null}
      renderItem={renderItem}
      skeleton={<GroupSkeleton />}
      {...props}
    />
  );
}

function GroupSkeleton() {
  return (
    <SkeletonGroup gap="sm" style={styles.title}>
      <Skeleton width={48} />
      <Card gap="xl">
        {SKELETON_WIDTHS.map((width) => (
          <Row key={width}>
            <Skeleton width={40} height={40} radius="control" />
            <Column flex={1} gap="sm">
              <Skeleton width={width} />
              <Skeleton width="25%" height={12} />
            </Column>
          </Row>
        ))}
      </Card>
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  title: { marginTop: spacing.lg, marginBottom: spacing.sm },
  row: {
    paddingHorizontal: spacing.lg,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  firstRow: {
    borderTopWidth: 1,
    borderTopLeftRadius: radii.card,
    borderTopRightRadius: radii.card,
  },
  lastRow: {
    borderBottomWidth: 1,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
  },
});
