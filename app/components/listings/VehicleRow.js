import { StyleSheet } from 'react-native';

import { radii } from '../../design-system/tokens';
import { Caption, Column, Photo, Row, Text } from '../base';

/** Identifies a vehicle by its thumbnail and title. `children` follow the subtitle. */
export function VehicleRow({ vehicle, subtitle, trailing, isLarge = false, children }) {
  return (
    <Row align={isLarge ? 'flex-start' : 'center'}>
      <Photo url={vehicle.thumbnail_url} style={[styles.photo, isLarge && styles.largePhoto]} />
      <Column flex={1} align="flex-start" style={styles.text}>
        <Text variant="bodyStrong">{vehicle.title}</Text>
        {Boolean(subtitle) && <Caption>{subtitle}</Caption>}
        {children}
      </Column>
      {trailing}
    </Row>
  );
}

const styles = StyleSheet.create({
  photo: { width: 64, height: 52, borderRadius: radii.control },
  largePhoto: { width: 92, height: 76 },
  text: { gap: 2 },
});
