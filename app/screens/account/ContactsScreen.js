import Mail from 'lucide-react-native/icons/mail';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { CodeFlow } from '../../components/account/CodeFlow';
import { Button, Card, ListRow, PageIntro } from '../../components/base';
import { QueryView, Sheet } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { useSession } from '../../context/SessionContext';
import { useToast } from '../../context/ToastContext';
import { formatPhone } from '../../domain/identity';
import { useConfig, useLinkContact } from '../../hooks/account';

const CHANNEL_ICONS = { phone: Smartphone, email: Mail };

export function ContactsScreen() {
  const { t } = useTranslation();
  const config = useConfig();
  return (
    <Screen title={t('account.rows.Contacts')}>
      <PageIntro title={t('account.contactsTitle')} message={t('account.contactsMessage')} />
      <QueryView query={config}>
        {({ sign_in_channels: channels }) =>
          channels.map((channel) => <ContactCard key={channel} channel={channel} />)
        }
      </QueryView>
    </Screen>
  );
}

function ContactCard({ channel }) {
  const { t } = useTranslation();
  const toast = useToast();
  const contact = useSession().user[channel];
  const linkContact = useLinkContact();
  const [isLinking, setIsLinking] = useState(false);
  const actionLabel = contact
    ? t(`account.changeLinkedContact.${channel}`)
    : t(`account.linkContact.${channel}`);

  async function linkVerifiedContact(credentials) {
    await linkContact.mutateAsync(credentials);
    setIsLinking(false);
    toast.showSuccess(t('account.contactLinked'));
  }

  return (
    <Card gap="xs">
      <ListRow
        icon={CHANNEL_ICONS[channel]}
        title={t(`account.channels.${channel}`)}
        subtitle={formatPhone(contact) || t('account.notLinked')}
      />
      <Button
        label={actionLabel}
        variant={contact ? 'secondary' : 'primary'}
        isCompact
        onPress={() => setIsLinking(true)}
      />
      {isLinking && (
        <Sheet title={actionLabel} onClose={() => setIsLinking(false)}>
          <CodeFlow
            channels={[channel]}
            message={t('account.linkMessage')}
            onVerify={linkVerifiedContact}
          />
        </Sheet>
      )}
    </Card>
  );
}
