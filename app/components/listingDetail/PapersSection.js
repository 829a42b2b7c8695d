import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { RUNT_URL, SIMIT_URL } from '../../config/links';
import { spacing } from '../../design-system/tokens';
import { listPapers } from '../../domain/papers';
import { useOpenLink } from '../../hooks/links';
import { formatDate } from '../../i18n/dates';
import { Button, Card, Column, Divider, IconWell, Row, SectionHeader, Text } from '../base';

const APPEARANCES = {
  clear: { icon: Check, tone: 'success' },
  problem: { icon: TriangleAlert, tone: 'warning' },
  undeclared: { icon: Minus, tone: 'neutral' },
};
const REGISTRY_URLS = { runt: RUNT_URL, simit: SIMIT_URL };

export function PapersSection({ declaration }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  return (
    <Column gap="md">
      <SectionHeader title={t('explore.papers.title')} subtitle={t('explore.papers.source')} />
      <Card style={styles.card}>
        {listPapers(declaration).map((paper) => (
          <PaperRow key={paper.name} {...paper} />
        ))}
        <Column gap="xs">
          <Divider />
          <Row gap={null} justify="space-around" wrap>
            {Object.entries(REGISTRY_URLS).map(([name, url]) => (
              <Button
                key={name}
                variant="link"
                isCompact
                icon={ExternalLink}
                label={t(`explore.papers.${name}`)}
                onPress={() => openLink(url)}
              />
            ))}
          </Row>
        </Column>
      </Card>
    </Column>
  );
}

function PaperRow({ name, state, expiryDate }) {
  const { t } = useTranslation();
  return (
    <Row>
      <IconWell size={28} {...APPEARANCES[state]} />
      <Text variant="label" color={state === 'undeclared' ? 'secondaryText' : 'text'} flex={1}>
        {t(`explore.papers.${name}.${state}`, { date: expiryDate && formatDate(expiryDate) })}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ card: { paddingBottom: spacing.xs } });
