import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Minus from 'lucide-react-native/icons/minus';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { RUNT_URL, SIMIT_URL } from '../../config/links';
import { listPapers } from '../../domain/papers';
import { useOpenLink } from '../../hooks/links';
import { formatDate } from '../../i18n/dates';
import { Button, Column, Row, SectionHeader, Tag } from '../base';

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
    <Column gap="xs">
      <Column gap="md">
        <SectionHeader title={t('explore.papers.title')} subtitle={t('explore.papers.source')} />
        <Row gap="sm" wrap>
          {listPapers(declaration).map(({ name, state, expiryDate }) => (
            <Tag
              key={name}
              label={t(`explore.papers.${name}.${state}`, {
                date: expiryDate && formatDate(expiryDate),
              })}
              {...APPEARANCES[state]}
            />
          ))}
        </Row>
      </Column>
      <Row gap="gutter">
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
  );
}
