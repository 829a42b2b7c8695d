import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../../design-system/tokens';
import { isPhotoQueued } from '../../../domain/listingPhotos';
import { formatPercent } from '../../../domain/numbers';
import { Column, Icon, Photo, Row, Tag, Text, Touchable } from '../../base';
import { PhotoActionsSheet } from './PhotoActionsSheet';

/** The cover across the full width, then the other photos three to a row. */
export function PhotoGrid({ uploads: { photos, changePhotos, getProgress } }) {
  const [selectedUri, setSelectedUri] = useState(null);
  return (
    <Row gap={null} wrap style={styles.grid}>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.uri}
          photo={photo}
          index={index}
          progress={getProgress(photo)}
          onPress={() => setSelectedUri(photo.uri)}
        />
      ))}
      {selectedUri && (
        <PhotoActionsSheet
          photos={photos}
          uri={selectedUri}
          changePhotos={changePhotos}
          onClose={() => setSelectedUri(null)}
        />
      )}
    </Row>
  );
}

function PhotoTile({ photo, index, progress, onPress }) {
  const { t } = useTranslation();
  const isCover = index === 0;
  const isQueued = isPhotoQueued(photo);
  const status = (isQueued && 'uploading') || (photo.errorCode && 'failed') || 'uploaded';
  const name = t('sell.photos.number', { number: index + 1 });
  return (
    <View style={[styles.cell, isCover && styles.coverCell]}>
      <Touchable
        aria-label={`${name}: ${t(`sell.photos.statuses.${status}`)}`}
        onPress={onPress}
        style={[styles.tile, isCover && styles.coverTile]}
      >
        <Photo url={photo.thumbnailUrl ?? photo.uri} style={styles.photo} />
        {!photo.id && (
          <Column align="center" justify="center" gap="xs" style={styles.overlay}>
            {isQueued ? (
              <ProgressBar progress={progress} />
            ) : (
              <Icon icon={CircleAlert} color="inverseText" />
            )}
            <Text variant="tag" color="inverseText">
              {isQueued ? formatPercent(progress * 100) : t('sell.photos.statuses.failed')}
            </Text>
          </Column>
        )}
        {isCover && (
          <Tag label={t('sell.photos.cover')} tone="brand" isOnPhoto style={styles.tag} />
        )}
      </Touchable>
    </View>
  );
}

function ProgressBar({ progress }) {
  return (
    <View style={styles.track}>
      <View style={[styles.fill, { width: `${progress * 100}%` }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { margin: -spacing.xs },
  cell: { width: '33.33%', padding: spacing.xs },
  coverCell: { width: '100%' },
  tile: { aspectRatio: 4 / 3, borderRadius: radii.control, overflow: 'hidden' },
  coverTile: { aspectRatio: 16 / 10, borderRadius: radii.card },
  photo: { flex: 1, borderRadius: 0 },
  overlay: { position: 'absolute', inset: 0, backgroundColor: colors.photoScrim },
  track: { width: '60%', height: 4, borderRadius: radii.pill, backgroundColor: colors.placeholder },
  fill: { height: '100%', borderRadius: radii.pill, backgroundColor: colors.surface },
  tag: { position: 'absolute', top: spacing.md, left: spacing.md },
});
