import CircleOff from 'lucide-react-native/icons/circle-off';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import EyeOff from 'lucide-react-native/icons/eye-off';
import FilePenLine from 'lucide-react-native/icons/file-pen-line';
import KeyRound from 'lucide-react-native/icons/key-round';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';

export const REPORT_CATEGORY_ICONS = {
  fraud: ShieldAlert,
  wrongInformation: FilePenLine,
  unavailable: CircleOff,
  inappropriate: EyeOff,
  other: Ellipsis,
  plateClaim: KeyRound,
};
