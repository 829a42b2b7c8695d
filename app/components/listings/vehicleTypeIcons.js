import Car from 'lucide-react-native/icons/car';
import Motorbike from 'lucide-react-native/icons/motorbike';

export const VEHICLE_TYPE_ICONS = { car: Car, motorcycle: Motorbike };
