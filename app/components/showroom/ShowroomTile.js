import { useNavigation } from '@react-navigation/native';
import range from 'lodash/range';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { formatPesos } from '../../domain/money';
import { formatKm } from '../../domain/numbers';
import { Caption, Column, Photo, Row, Text, Touchable } from '../base';
import { Skeleton, SkeletonGroup } from '../feedback';

export function ShowroomTile({ listing }) {
  const navigation = useNavigation();
  return (
    <Touchable
      style={styles.tile}
      onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}
    >
      <Photo url={listing.thumbnail_url} style={styles.photo} />
      <Text variant="bodyStrong" numberOfLines={1} adjustsFontSizeToFit>
        {formatPesos(listing.asking_price)}
      </Text>
      <Text variant="label">{listing.title}</Text>
      <Caption>{`${formatKm(listing.km)} · ${listing.city_name}`}</Caption>
    </Touchable>
  );
}

export function ShowroomSkeleton() {
  return (
    <SkeletonGroup gap="xl" style={styles.skeleton}>
      {range(3).map((rowIndex) => (
        <Row key={rowIndex}>
          {range(2).map((columnIndex) => (
            <Column key={columnIndex} flex={1} gap="sm">
              <Skeleton height={126} radius="card" />
              <Skeleton width="80%" />
              <Skeleton width="55%" />
            </Column>
          ))}
        </Row>
      ))}
    </SkeletonGroup>
  );
}

const styles = StyleSheet.create({
  tile: { flex: 1, paddingBottom: spacing.xs },
  photo: { aspectRatio: 4 / 3, marginBottom: spacing.sm },
  skeleton: { paddingHorizontal: spacing.md },
});
