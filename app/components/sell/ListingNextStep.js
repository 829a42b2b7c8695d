import Handshake from 'lucide-react-native/icons/handshake';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import Tag from 'lucide-react-native/icons/tag';
import { useTranslation } from 'react-i18next';

import { hasCurrentIntroduction, hasFailedIntroduction } from '../../domain/myListing';
import { Button, Notice } from '../base';

/** What a listing that is not for sale needs from its seller, if anything. */
export function ListingNextStep({ listing, navigation, ...buttonProps }) {
  const { t } = useTranslation();
  if (listing.takedown_reason) {
    return (
      <Notice
        tone="error"
        icon={ShieldAlert}
        title={t('sell.takenDown')}
        message={listing.takedown_reason}
      />
    );
  }
  if (listing.status === 'draft') {
    return (
      <Button
        icon={Tag}
        label={t('sell.finishDraft')}
        onPress={() => navigation.navigate('VehicleForm', { listingId: listing.id, step: 'price' })}
        {...buttonProps}
      />
    );
  }
  if (hasCurrentIntroduction(listing)) {
    const params = { introductionId: listing.introduction_id };
    return (
      <Button
        icon={Handshake}
        label={t(hasFailedIntroduction(listing) ? 'sell.reviewFailure' : 'sell.openIntroduction')}
        onPress={() => navigation.navigate('Introduction', params)}
        {...buttonProps}
      />
    );
  }
  return null;
}
