import { StyleSheet } from 'react-native';

import { Card, ListRow } from '../base';

/** A ListRow in a card of its own, for a virtualised list. */
export function CatalogRow(props) {
  return (
    <Card style={styles.card}>
      <ListRow {...props} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 0 } });
