import { useTranslation } from 'react-i18next';

import { QueryView } from '../../components/feedback';
import { Screen } from '../../components/navigation';
import { EditListingForm } from '../../components/sell/EditListingForm';
import { PublishListingForm } from '../../components/sell/PublishListingForm';
import { useSession } from '../../context/SessionContext';
import {
  EMPTY_LISTING_VALUES,
  restoreUnfinishedListing,
  STEPS,
  toFormValues,
} from '../../domain/listingForm';
import { useMyListing, useUnfinishedListing } from '../../hooks/myListings';

/** Params: `listingId` and `step` to edit a listing, or `valuation` to prefill a new one. */
export function VehicleFormScreen({ navigation, route }) {
  const { listingId, step, valuation } = route.params ?? {};
  const initialStep = STEPS.find((name) => name === step);
  return listingId ? (
    <SavedListingForm navigation={navigation} listingId={listingId} initialStep={initialStep} />
  ) : (
    <NewListingForm navigation={navigation} valuation={valuation} />
  );
}

function NewListingForm({ navigation, valuation }) {
  const { user } = useSession();
  const { value: unfinishedListing, isLoading, saveValue } = useUnfinishedListing();
  if (isLoading) return null;
  const restored = restoreUnfinishedListing(unfinishedListing);
  return (
    <PublishListingForm
      navigation={navigation}
      initialValues={{ ...EMPTY_LISTING_VALUES, city: user.city, ...valuation }}
      initialStep={restored?.step}
      restoredValues={restored?.values}
      saveUnfinished={saveValue}
    />
  );
}

function SavedListingForm({ listingId, ...formProps }) {
  const { t } = useTranslation();
  const query = useMyListing(listingId);
  const listing = query.data;

  // A save replaces every field, so the form must not start from a stale cached copy.
  if (!listing || !query.isFetchedAfterMount) {
    return (
      <Screen title={t('sell.form.editTitle')}>
        <QueryView query={{ ...query, data: undefined }} />
      </Screen>
    );
  }
  if (listing.status === 'draft') {
    return (
      <PublishListingForm draft={listing} initialValues={toFormValues(listing)} {...formProps} />
    );
  }
  return <EditListingForm listing={listing} {...formProps} />;
}
