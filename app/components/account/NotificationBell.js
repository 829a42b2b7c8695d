import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useRequireMember } from '../../context/SignInContext';
import { colors, radii, spacing } from '../../design-system/tokens';
import { useUnreadSummary } from '../../hooks/notifications';
import { IconButton, Text } from '../base';

const MAX_BADGE_COUNT = 9;

export function NotificationBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const count = useUnreadSummary().data?.unread_count ?? 0;
  return (
    <View>
      <IconButton
        icon={Bell}
        variant="outlined"
        label={count > 0 ? t('notifications.unreadLabel', { count }) : t('notifications.title')}
        onPress={() => requireMember(() => navigation.navigate('Notifications'))}
      />
      {count > 0 && (
        <View aria-hidden style={styles.badge}>
          <Text variant="tab" color="inverseText" allowFontScaling={false}>
            {count > MAX_BADGE_COUNT ? `${MAX_BADGE_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    top: -2,
    right: -2,
    minWidth: 18,
    height: 18,
    paddingHorizontal: spacing.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
    pointerEvents: 'none',
  },
});
