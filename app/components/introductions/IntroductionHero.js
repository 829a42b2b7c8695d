import CircleCheckBig from 'lucide-react-native/icons/circle-check-big';
import CircleOff from 'lucide-react-native/icons/circle-off';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { Caption, Column, Heading, IconWell } from '../base';

const STATUS_ICONS = {
  pending: { icon: Handshake, tone: 'gradient' },
  contacted: { icon: Handshake, tone: 'gradient' },
  closed: { icon: CircleCheckBig, tone: 'success' },
  failed: { icon: CircleOff, tone: 'neutral' },
};

export function IntroductionHero({ introduction }) {
  const { t } = useTranslation();
  const { status, listing, vehicle, amount } = introduction;
  return (
    <Column align="center" gap="sm">
      <IconWell size={64} {...STATUS_ICONS[status]} />
      <Column>
        <Heading align="center">{t(`deals.introduction.headlines.${status}`)}</Heading>
        <Caption selectable align="center">
          {[listing.title, vehicle?.plate, formatPesos(amount)].filter(Boolean).join(' · ')}
        </Caption>
      </Column>
    </Column>
  );
}
