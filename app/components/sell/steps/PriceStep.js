import Pencil from 'lucide-react-native/icons/pencil';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useTranslation } from 'react-i18next';

import { getErrorText } from '../../../i18n/errorText';
import { Button, Column, ListGroup, ListRow, Notice, PageIntro } from '../../base';
import { AmountField } from '../../forms';
import { NoPriceNotice } from '../priceGuide/NoPriceNotice';
import { PriceBands, PriceBandsSkeleton } from '../priceGuide/PriceBands';
import { PriceBreakdown } from '../priceGuide/PriceBreakdown';

export function PriceStep({ listingForm }) {
  const { t } = useTranslation();
  const { guide, isPublished } = listingForm;
  const isBandPreselected = !isPublished && (guide.isPending || guide.data?.prices);
  return (
    <>
      <PageIntro title={t(isBandPreselected ? 'sell.guide.question' : 'sell.guide.ownQuestion')} />
      {guide.isPending ? <PriceBandsSkeleton /> : <PriceChoice {...listingForm} />}
    </>
  );
}

function PriceChoice({ form, guide, guideVehicle, price }) {
  const { t } = useTranslation();
  const prices = guide.data?.prices;
  const isSuspiciouslyLow =
    price.asking_price > 0 && price.asking_price < guide.data?.suspicious_below_price;

  function choosePrice(band, amount) {
    form.setValue('price_band', band);
    form.setValue('asking_price', amount);
    form.clearErrors('asking_price');
  }

  return (
    <Column gap="md">
      {!guide.data && (
        <Notice title={t('sell.guide.loadFailed')} message={getErrorText(guide.error)}>
          <Button
            variant="link"
            isCompact
            label={t('common.retry')}
            onPress={() => guide.refetch()}
          />
        </Notice>
      )}
      {guide.data && !prices && <NoPriceNotice guide={guide.data} />}
      {prices && (
        <PriceBands
          prices={prices}
          selectedBand={price.price_band}
          onSelect={(band) => choosePrice(band, prices[band])}
        />
      )}
      {price.price_band === 'custom' ? (
        <AmountField control={form.control} name="asking_price" label={t('sell.guide.ownPrice')} />
      ) : (
        <ListGroup>
          <ListRow
            icon={Pencil}
            tone="neutral"
            title={t('sell.guide.setOwnPrice')}
            onPress={() => choosePrice('custom', price.asking_price)}
          />
        </ListGroup>
      )}
      {isSuspiciouslyLow && (
        <Notice tone="warning" icon={TriangleAlert} message={t('sell.guide.lowPrice')} />
      )}
      {prices && <PriceBreakdown guide={guide.data} vehicle={guideVehicle} />}
    </Column>
  );
}
