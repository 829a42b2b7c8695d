export const reportTexts = {
  categories: {
    fraud: 'Looks like a scam',
    wrongInformation: 'False details',
    unavailable: 'Already sold',
    inappropriate: 'Offensive content',
    other: 'Something else',
    plateClaim: 'Plate claim',
  },

  report: {
    screenTitle: 'Report listing',
    title: 'What did you notice?',
    message: 'The seller will not know it was you.',
    examples: {
      fraud: 'Asks for deposits or copies photos.',
      wrongInformation: 'Year, mileage or papers.',
      unavailable: 'Still listed but not for sale.',
      inappropriate: 'In the photos or the text.',
      other: 'Tell us below.',
    },
    details: 'Details',
    optionalDetails: 'Details (optional)',
    submit: 'Send report',
    sentTitle: 'We received your report',
    sentMessage:
      'Someone at Trato will review it, and we will tell you the decision. Meanwhile, pay no deposits.',
    done: 'Got it',
  },

  claim: {
    screenTitle: 'Claim plate',
    title: 'Is this vehicle yours?',
    message: 'If someone listed it without your permission, we remove it and free the plate.',
    details: 'Tell us your case',
    detailsHint: 'For example, how long it has been in your name.',
    reviewTitle: 'Have the ownership card at hand',
    reviewMessage: 'We may ask for it, and look up your ID in RUNT.',
    privacyTitle: 'Your details are not shared',
    privacyMessage: 'Only the Trato team sees your claim.',
    submit: 'Send claim',
    sentTitle: 'We received your claim',
    sentMessage: 'We will tell you our decision. If we approve it, you can publish {{plate}}.',
  },

  reports: {
    title: 'Reports',
    sections: { open: 'Open', resolved: 'Resolved', suspended: 'Suspended' },
    empty: {
      open: {
        title: 'Nothing to review',
        message: 'We will tell you when someone reports a listing or claims a plate.',
      },
      resolved: {
        title: 'No decisions yet',
        message: 'Each report you resolve stays here, with its reason.',
      },
      suspended: {
        title: 'No suspended accounts',
        message: 'Suspend an account from a report, or find it by its email or phone.',
      },
    },
  },

  review: {
    title: 'Report',
    noDetails: 'No details.',
    price: 'Asking price',
    guidePrice: 'Guide price',
    listingStatus: 'Listing',
    listingStatuses: {
      active: 'Active',
      paused: 'Paused',
      offerAccepted: 'Offer accepted',
      sold: 'Sold',
      withdrawn: 'Withdrawn',
    },
    openReports: 'Open reports',
    openRunt: 'Look up in RUNT',
    reporter: 'Reporter',
    seller: 'Seller',
    introductionWarning: 'An introduction is open. It is cancelled, and we tell the buyer.',
    outcomes: {
      dismissed: 'Report dismissed',
      takenDown: 'Listing taken down',
      sellerSuspended: 'Seller suspended',
    },
  },

  decisions: {
    dismiss: {
      action: 'Dismiss',
      title: 'Dismiss the report',
      message: 'The listing stays as it is, and the seller is not told.',
      hint: 'The reporter will read this reason.',
      suggestions: ['We found nothing wrong.', 'RUNT shows another owner.'],
      confirm: 'Dismiss report',
      done: 'You dismissed the report.',
    },
    takeDown: {
      action: 'Take down',
      title: 'Take the listing down',
      message: 'Its bids are declined and the plate is freed. This cannot be undone.',
      hint: 'The seller will read this reason. Do not name the reporter.',
      suggestions: ['The vehicle is not in your name.', 'The details are false.', 'Already sold.'],
      confirm: 'Take down listing',
      done: 'You took the listing down.',
    },
    suspend: {
      action: 'Suspend the seller',
      title: 'Suspend the account',
      message:
        'Their listings, bids, introductions, unanswered questions and credit application end. They cannot publish, bid or ask.',
      hint: 'The seller will read this reason. Do not name the reporter.',
      suggestions: ["You listed someone else's vehicle.", 'You asked for deposits.'],
      confirm: 'Suspend account',
      done: 'You suspended the account.',
    },
  },

  accounts: {
    title: 'Accounts',
    contact: 'Email or phone',
    search: 'Search',
    introTitle: 'Find an account',
    introMessage: 'Type the whole email or phone that the person signs in to Trato with.',
    notFoundTitle: 'We found no such account',
    notFoundMessage: 'Nobody signs in to Trato with that. Check it, or try their other contact.',
    roles: {
      user: 'Individual',
      dealer: 'Dealer',
      advisor: 'Credit advisor',
      operator: 'Operator',
    },
    partner: 'Company',
    activityTitle: 'In progress',
    activity: {
      listings: 'Listings',
      bids: 'Vehicles they bid on',
      introductions: 'Introductions',
      questions: 'Unanswered questions',
    },
    suspend: 'Suspend',
    suspendTitle: 'Suspend {{name}}',
    reasonHint: 'They will read this. Do not say who complained.',
    suggestions: ['You sent offensive messages.', 'You bid with no intention to buy.'],
    introductionWarning_one:
      'An introduction is open. It is cancelled, and we tell the other party.',
    introductionWarning_other:
      '{{count}} introductions are open. They are cancelled, and we tell the other parties.',
  },

  suspension: {
    since: 'Suspended since {{date}}',
    lift: 'Lift suspension',
    liftFor: 'Lift suspension of {{name}}',
    liftTitle: 'Reactivate {{name}}?',
    liftMessage: 'They can publish, bid and ask again. What was removed does not come back.',
    confirmLift: 'Reactivate account',
    lifted: 'You lifted the suspension.',
  },
};
