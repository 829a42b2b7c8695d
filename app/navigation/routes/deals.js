import { BidsInboxScreen } from '../../screens/deals/BidsInboxScreen';
import { IntroductionScreen } from '../../screens/deals/IntroductionScreen';
import { IntroductionsScreen } from '../../screens/deals/IntroductionsScreen';
import { ListingQuestionsScreen } from '../../screens/deals/ListingQuestionsScreen';
import { OperatorIntroductionsScreen } from '../../screens/operator/OperatorIntroductionsScreen';

export const dealsRoutes = [
  { name: 'BidsInbox', path: 'listings/:listingId/bids', getComponent: () => BidsInboxScreen },
  { name: 'Introductions', path: 'introductions', getComponent: () => IntroductionsScreen },
  {
    name: 'Introduction',
    path: 'introductions/:introductionId',
    getComponent: () => IntroductionScreen,
  },
  {
    name: 'ListingQuestions',
    path: 'listings/:listingId/questions',
    getComponent: () => ListingQuestionsScreen,
    isPublic: true,
  },
  {
    name: 'OperatorIntroductions',
    path: 'operator/introductions',
    getComponent: () => OperatorIntroductionsScreen,
  },
];
