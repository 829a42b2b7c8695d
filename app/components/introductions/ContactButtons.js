import Mail from 'lucide-react-native/icons/mail';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '../../design-system/tokens';
import { buildEmailUrl, buildPhoneUrl, buildWhatsAppUrl } from '../../domain/contactLinks';
import { useOpenLink } from '../../hooks/links';
import { Icon, Row, Text, Touchable } from '../base';

/** One button for each way in which `party` can be reached. */
export function ContactButtons({ party, vehicleTitle }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { phone, email } = party;
  const greeting = t('deals.introduction.greeting', { vehicle: vehicleTitle });
  const subject = t('deals.introduction.emailSubject', { vehicle: vehicleTitle });
  const channels = [
    phone && { name: 'phone', icon: Phone, url: buildPhoneUrl(phone) },
    phone && { name: 'whatsApp', icon: MessageCircle, url: buildWhatsAppUrl(phone, greeting) },
    email && { name: 'email', icon: Mail, url: buildEmailUrl(email, subject) },
  ].filter(Boolean);

  return (
    <Row gap="sm">
      {channels.map(({ name, icon, url }) => (
        <Touchable key={name} style={styles.button} onPress={() => openLink(url)}>
          <Icon icon={icon} />
          <Text variant="tag" numberOfLines={1} adjustsFontSizeToFit>
            {t(`deals.introduction.channels.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: {
    flex: 1,
    minHeight: sizes.control,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceVariant,
  },
});
