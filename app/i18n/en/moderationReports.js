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
        message: 'You can suspend a seller from a report.',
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
        'Their listings, bids, introductions and credit application end. They cannot publish, bid or ask.',
      hint: 'The seller will read this reason. Do not name the reporter.',
      suggestions: ["You listed someone else's vehicle.", 'You asked for deposits.'],
      confirm: 'Suspend account',
      done: 'You suspended the account.',
    },
  },

  suspension: {
    since: 'Since {{date}}',
    lift: 'Lift suspension',
    liftFor: 'Lift suspension of {{name}}',
    liftTitle: 'Reactivate {{name}}?',
    liftMessage: 'They can publish, bid and ask again. What was removed does not come back.',
    confirmLift: 'Reactivate account',
    lifted: 'You lifted the suspension.',
  },
};
