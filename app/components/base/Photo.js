import { Image } from 'expo-image';
import Car from 'lucide-react-native/icons/car';
import { StyleSheet } from 'react-native';

import { colors, radii } from '../../design-system/tokens';
import { resolveServerUrl } from '../../services/apiClient';
import { Icon } from './Icon';
import { Column } from './Layout';

/** A vehicle photo, with `placeholderUrl` shown while it loads. A URL may be a server path. */
export function Photo({ url, placeholderUrl, label = '', contentFit = 'cover', style }) {
  return (
    <Column align="center" justify="center" style={[styles.frame, style]}>
      {contentFit === 'cover' && <Icon icon={Car} size={28} color="inputBorder" />}
      {Boolean(url) && (
        <Image
          source={resolveServerUrl(url)}
          placeholder={placeholderUrl && resolveServerUrl(placeholderUrl)}
          placeholderContentFit={contentFit}
          recyclingKey={url}
          accessibilityLabel={label}
          contentFit={contentFit}
          transition={150}
          style={StyleSheet.absoluteFill}
        />
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden', borderRadius: radii.card, backgroundColor: colors.surfaceVariant },
});
