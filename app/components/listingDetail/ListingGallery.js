import { useState } from 'react';
import { Pressable, StyleSheet, useWindowDimensions } from 'react-native';

import { radii, spacing } from '../../design-system/tokens';
import { Photo } from '../base';
import { PhotoCarousel } from './PhotoCarousel';
import { PhotoViewer } from './PhotoViewer';

const ASPECT_RATIO = 3 / 2;

export function useGallerySize() {
  const { width } = useWindowDimensions();
  return { width, height: width / ASPECT_RATIO };
}

export function ListingGallery({ listing }) {
  const size = useGallerySize();
  const [viewerIndex, setViewerIndex] = useState(null);
  if (listing.photos.length === 0) return <Photo style={[size, styles.photo]} />;

  return (
    <>
      <PhotoCarousel
        photos={listing.photos}
        size={size}
        counterBottom={radii.sheet + spacing.md}
        renderPhoto={({ photo, index, label, isCurrent }) => (
          <Pressable
            role="button"
            aria-label={label}
            tabIndex={isCurrent ? 0 : -1}
            onPress={() => setViewerIndex(index)}
          >
            <Photo
              url={photo.url}
              placeholderUrl={photo.thumbnail_url}
              style={[size, styles.photo]}
            />
          </Pressable>
        )}
      />
      {viewerIndex !== null && (
        <PhotoViewer
          title={listing.title}
          photos={listing.photos}
          initialIndex={viewerIndex}
          onClose={() => setViewerIndex(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ photo: { borderRadius: 0 } });
