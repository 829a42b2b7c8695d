import Mail from 'lucide-react-native/icons/mail';
import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';

import { buildEmailUrl, buildPhoneUrl } from '../../domain/contactLinks';
import { formatPhone } from '../../domain/identity';
import { useOpenLink } from '../../hooks/links';
import { Caption, Column, IconButton, Row, Text } from '../base';

/** How the operator reaches a seller or a buyer. A deleted account's fields are empty. */
export function ContactRow({ contact: { full_name: name, phone, email }, subject }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Row gap="sm">
      <Column flex={1}>
        <Text variant="bodyMedium">{name || t('dealer.operator.deletedUser')}</Text>
        <Caption selectable>{formatPhone(phone) || email}</Caption>
      </Column>
      {Boolean(phone) && (
        <IconButton
          icon={Phone}
          variant="filled"
          label={t('dealer.operator.call', { name })}
          onPress={() => openLink(buildPhoneUrl(phone))}
        />
      )}
      {Boolean(email) && (
        <IconButton
          icon={Mail}
          variant="filled"
          label={t('dealer.operator.email', { name })}
          onPress={() => openLink(buildEmailUrl(email, subject))}
        />
      )}
    </Row>
  );
}
