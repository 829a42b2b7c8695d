import AtSign from 'lucide-react-native/icons/at-sign';
import IdCard from 'lucide-react-native/icons/id-card';
import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { spacing } from '../../design-system/tokens';
import { formatPhone } from '../../domain/identity';
import { listPartyRoles } from '../../domain/introductions';
import { Avatar, Caption, Column, Icon, ListGroup, Row, Text } from '../base';
import { ContactButtons } from './ContactButtons';

export function PartiesCard({ introduction }) {
  return (
    <ListGroup>
      {listPartyRoles(introduction).map((role) => (
        <Party key={role} introduction={introduction} role={role} />
      ))}
    </ListGroup>
  );
}

function Party({ introduction, role }) {
  const { t } = useTranslation();
  const party = introduction[role];
  const isViewer = role === introduction.role;
  const name = party?.full_name ?? t('deals.introduction.deletedParty');
  const summaryParts = [
    t(`deals.introduction.roles.${role}`),
    role === 'buyer' && introduction.dealer_name,
    isViewer ? formatPhone(party.phone) || party.email : party?.city_name,
  ];

  return (
    <Column gap="md" style={styles.party}>
      <Row>
        <Avatar name={party?.full_name} tone={party && !isViewer ? 'brand' : 'neutral'} />
        <Column flex={1}>
          <Text variant="bodyStrong">
            {isViewer ? t('deals.introduction.ownName', { name }) : name}
          </Text>
          <Caption>{summaryParts.filter(Boolean).join(' · ')}</Caption>
        </Column>
      </Row>
      {party && !isViewer && (
        <>
          <ContactDetails party={party} />
          <ContactButtons party={party} vehicleTitle={introduction.listing.title} />
        </>
      )}
    </Column>
  );
}

function ContactDetails({ party }) {
  const { t } = useTranslation();
  const details = [
    { icon: Smartphone, text: formatPhone(party.phone) },
    { icon: AtSign, text: party.email },
    {
      icon: IdCard,
      text: party.id_number && `${t(`common.idTypes.${party.id_type}`)} ${party.id_number}`,
    },
  ].filter(({ text }) => text);

  return (
    <Column gap="xs">
      {details.map(({ icon, text }) => (
        <Row key={text} gap="sm">
          <Icon icon={icon} size={16} color="secondaryText" />
          <Text selectable variant="label" flex={1}>
            {text}
          </Text>
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({ party: { paddingVertical: spacing.md } });
