import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import Handshake from 'lucide-react-native/icons/handshake';
import Sparkles from 'lucide-react-native/icons/sparkles';

import { StepList } from '../dealer/StepList';

const STEP_ICONS = { review: ClipboardCheck, show: Sparkles, sell: Handshake };

export function ConsignmentSteps({ currentIndex }) {
  return (
    <StepList
      translationKey="dealer.consignment.steps"
      icons={STEP_ICONS}
      currentIndex={currentIndex}
    />
  );
}
