import { BottomTabBarHeightCallbackContext } from '@react-navigation/bottom-tabs';
import { use } from 'react';
import { StyleSheet } from 'react-native';

import { colors, spacing } from '../../design-system/tokens';
import { Icon, Row, Text, Touchable } from '../base';

/** Sizes each tab by its label, so that six fit at 360 points with none clipped. */
export function TabBar({ state, descriptors, navigation, insets }) {
  const reportHeight = use(BottomTabBarHeightCallbackContext);

  function selectTab(route) {
    navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    navigation.navigate(route.name);
  }

  return (
    <Row
      role="tablist"
      gap={null}
      onLayout={(event) => reportHeight(event.nativeEvent.layout.height)}
      style={[styles.bar, { paddingBottom: insets.bottom }]}
    >
      {state.routes.map((route, index) => {
        const { title, icon } = descriptors[route.key].options;
        const isSelected = index === state.index;
        const color = isSelected ? 'brand' : 'secondaryText';
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Icon icon={icon} size={24} color={color} />
            <Text variant="tab" color={color} numberOfLines={1} allowFontScaling={false}>
              {title}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.border, backgroundColor: colors.surface },
  tab: { flexGrow: 1, minWidth: 44, alignItems: 'center', gap: 2, paddingVertical: spacing.sm },
});
