import { useNavigation } from '@react-navigation/native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';

import { formatKm } from '../../domain/numbers';
import { Icon, Touchable } from '../base';
import { VehicleRow } from './VehicleRow';

/** A vehicle row that opens its Listing Detail. */
export function VehicleLink({ listing, ...rowProps }) {
  const navigation = useNavigation();
  return (
    <Touchable onPress={() => navigation.navigate('ListingDetail', { listingId: listing.id })}>
      <VehicleRow
        vehicle={listing}
        subtitle={`${formatKm(listing.km)} · ${listing.city_name}`}
        trailing={<Icon icon={ChevronRight} color="secondaryText" />}
        {...rowProps}
      />
    </Touchable>
  );
}
