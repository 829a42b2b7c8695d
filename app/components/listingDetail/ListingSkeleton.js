import { StyleSheet } from 'react-native';

import { formatPesos } from '../../domain/money';
import { useCachedListingCard } from '../../hooks/explore';
import { Caption, Column, Heading, Photo, Text } from '../base';
import { Skeleton, SkeletonGroup } from '../feedback';
import { ListingBody } from './ListingBody';
import { useGallerySize } from './ListingGallery';
import { ListingToolbar } from './ListingToolbar';

/** While the detail loads, shows what the listing's Explore card already holds. */
export function ListingSkeleton({ listingId }) {
  const card = useCachedListingCard(listingId);
  return (
    <Column flex={1} style={styles.container}>
      <Photo url={card?.thumbnail_url} style={[useGallerySize(), styles.photo]} />
      <ListingBody>
        {card && (
          <Column gap="sm">
            <Column gap="xs">
              <Heading>{card.title}</Heading>
              <Caption>{card.city_name}</Caption>
            </Column>
            <Text variant="display">{formatPesos(card.asking_price)}</Text>
          </Column>
        )}
        <SkeletonGroup gap="lg">
          {!card && <Skeleton width="65%" height={26} />}
          {!card && <Skeleton width="55%" height={32} />}
          <Skeleton width="80%" />
          <Skeleton height={150} radius="card" />
          <Skeleton height={120} radius="card" />
        </SkeletonGroup>
      </ListingBody>
      <ListingToolbar />
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  photo: { borderRadius: 0 },
});
