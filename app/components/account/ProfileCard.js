import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';

import { useSession } from '../../context/SessionContext';
import { useRequireMember } from '../../context/SignInContext';
import { formatPhone } from '../../domain/identity';
import { Avatar, Button, Caption, Card, Column, Icon, Row, Tag, Text } from '../base';

export function ProfileCard() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const requireMember = useRequireMember();
  const { user } = useSession();

  if (!user?.is_profile_complete) {
    return (
      <Card gap="lg">
        <Row>
          <Avatar size={56} />
          <Column flex={1}>
            <Text variant="subheading">
              {t(user ? 'account.profileTitle' : 'account.guestTitle')}
            </Text>
            <Caption>{t(user ? 'account.profileMessage' : 'account.guestMessage')}</Caption>
          </Column>
        </Row>
        <Button
          label={t(user ? 'account.completeProfile' : 'account.signIn')}
          onPress={() => requireMember()}
        />
      </Card>
    );
  }

  return (
    <Card
      aria-label={`${t('account.editProfile')}: ${user.full_name}`}
      onPress={() => navigation.navigate('EditProfile')}
    >
      <Row>
        <Avatar name={user.full_name} size={56} />
        <Column flex={1} gap="xs" align="flex-start">
          <Text variant="subheading">{user.full_name}</Text>
          <Caption numberOfLines={1} style={{ maxWidth: '100%' }}>
            {user.email || formatPhone(user.phone)}
          </Caption>
          {user.partner?.is_active && <Tag tone="brand" label={user.partner.name} />}
        </Column>
        <Icon icon={ChevronRight} color="secondaryText" />
      </Row>
    </Card>
  );
}
