import BriefcaseBusiness from 'lucide-react-native/icons/briefcase-business';
import CircleUserRound from 'lucide-react-native/icons/circle-user-round';
import Gavel from 'lucide-react-native/icons/gavel';
import Handshake from 'lucide-react-native/icons/handshake';
import Heart from 'lucide-react-native/icons/heart';
import Landmark from 'lucide-react-native/icons/landmark';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '../../design-system/tokens';
import { joinPesoSigns } from '../../domain/money';
import { formatTimeAgo } from '../../i18n/dates';
import { Caption, Card, Column, IconWell, Row, Text } from '../base';

export const CATEGORY_ICONS = {
  bids: Gavel,
  introductions: Handshake,
  listings: Tag,
  questions: MessageCircle,
  favourites: Heart,
  credit: Landmark,
  staff: BriefcaseBusiness,
  account: CircleUserRound,
};

export function NotificationCard({ notification, onPress }) {
  const { t } = useTranslation();
  const isUnread = !notification.read_at;
  return (
    <Card onPress={onPress}>
      <Row align="flex-start">
        <IconWell
          icon={CATEGORY_ICONS[notification.category]}
          tone={isUnread ? 'brand' : 'neutral'}
          size={40}
        />
        <Column flex={1} gap="xs">
          <Text variant={isUnread ? 'bodyStrong' : 'bodyMedium'}>
            {joinPesoSigns(notification.title)}
          </Text>
          <Caption>{joinPesoSigns(notification.body)}</Caption>
          <Text variant="tab" color="secondaryText">
            {formatTimeAgo(notification.created_at)}
          </Text>
        </Column>
        {isUnread && <View role="img" aria-label={t('notifications.unread')} style={styles.dot} />}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  dot: {
    width: spacing.sm,
    height: spacing.sm,
    marginTop: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.brand,
  },
});
