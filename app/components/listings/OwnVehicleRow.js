import { useTranslation } from 'react-i18next';

import { formatPesos } from '../../domain/money';
import { VehicleRow } from './VehicleRow';

/** The seller's vehicle with its asking price, which a draft does not have. */
export function OwnVehicleRow({ listing }) {
  const { t } = useTranslation();
  const price = listing.asking_price;
  const subtitle = price && t('dealer.askingPrice', { price: formatPesos(price) });
  return <VehicleRow vehicle={listing} subtitle={subtitle} />;
}
