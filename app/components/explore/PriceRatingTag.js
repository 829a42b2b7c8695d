import Scale from 'lucide-react-native/icons/scale';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import TrendingUp from 'lucide-react-native/icons/trending-up';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { Tag } from '../base';

const APPEARANCES = {
  suspicious: { icon: TriangleAlert, tone: 'error' },
  good: { icon: TrendingDown, tone: 'success' },
  fair: { icon: Scale, tone: 'neutral' },
  high: { icon: TrendingUp, tone: 'warning' },
};

export function PriceRatingTag({ rating, isOnPhoto }) {
  const { t } = useTranslation();
  if (!rating) return null;
  return (
    <Tag label={t(`explore.ratings.${rating}`)} isOnPhoto={isOnPhoto} {...APPEARANCES[rating]} />
  );
}
