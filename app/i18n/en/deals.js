export const deals = {
  inbox: {
    title: 'Bids Inbox',
    askingPrice: 'Asking {{price}}',
    daysLive_zero: 'published today',
    daysLive_one: '1 day live',
    daysLive_other: '{{count}} days live',
    bidderCount_one: '1 bidder',
    bidderCount_other: '{{count}} bidders',
    bidderCountWithMore: 'Over {{count}} bidders',
    live: 'Live',
    bidder: 'Bidder #{{number}}',
    topBid: 'Highest bid',
    shareOfPrice: '{{percent}} of your price',
    statuses: { accepted: 'Accepted', declined: 'Declined', withdrawn: 'Withdrawn' },
    accept: 'Accept',
    decline: 'Decline',
    anonymityNote: 'You see their details when you accept a bid.',
    pausedNote: 'Your listing is paused: no new bids arrive, but you can accept these.',
    emptyTitle: 'No bids yet',
    emptyMessage: 'We will tell you when one arrives. Good photos and a fair price attract more.',
    inactiveEmptyMessage: 'This listing is not taking bids right now.',
    emptyAction: 'Manage listing',
    acceptTitle: 'Accept this bid?',
    acceptMessage:
      'You and this person will see each other’s name and contacts. The other bids are declined and your vehicle stops taking new ones. If the deal falls through, you can reopen it.',
    askingPriceLabel: 'Your price',
    higherBidWarning: 'You have a higher bid, of {{amount}}.',
    acceptConfirm: 'Accept bid',
    accepted: 'You accepted the bid.',
    declineTitle: 'Decline this bid?',
    declineMessage:
      'Every bid from Bidder #{{number}} is declined. We will tell them, and they can bid again.',
    declineConfirm: 'Decline bid',
    declined: 'You declined the bid.',
  },

  introduction: {
    open: 'Open the introduction',
    title: 'Your introduction',
    operatorTitle: 'Introduction',
    offline: 'No connection. These details are saved.',
    headlines: {
      pending: 'It’s a deal!',
      contacted: 'Deal under way',
      closed: 'Sale closed',
      failed: 'The deal fell through',
    },
    statuses: { pending: 'Pending', contacted: 'Contacted', closed: 'Closed', failed: 'Failed' },
    roles: { seller: 'Seller', buyer: 'Buyer' },
    ownName: '{{name}} (you)',
    deletedParty: 'Deleted account',
    greeting: 'Hi, I am writing about our deal on the {{vehicle}} in Trato.',
    emailSubject: 'Deal on the {{vehicle}}',
    shareId: 'Share my ID number',
    shareIdHint: 'To fill in the contracts. Only the other party sees it.',
    generateDocuments: 'Generate documents',
    channels: { phone: 'Call', whatsApp: 'WhatsApp', email: 'Email' },
    contactPrompt: {
      party: 'Agree on a time to see the vehicle. Pay nothing in advance.',
      operator: 'The parties have not yet marked that they talked.',
    },
    markContacted: { party: 'We have talked', operator: 'Mark as contacted' },
    markedContacted: 'Marked as contacted.',
    close: {
      label: 'Close the sale',
      hint: 'Once the payment is in the seller’s bank',
      title: 'Close the sale?',
      message:
        'The vehicle is marked as sold, and this cannot be undone. The contacts and the checklist stay here to finish the transfer.',
      paymentWarning: 'The payment is not yet marked as received.',
      confirm: 'Yes, close the sale',
      done: 'Sale closed.',
    },
    fail: {
      label: 'Cancel the deal',
      hint: 'If you did not reach an agreement',
      title: 'Cancel the deal?',
      message:
        'The contacts and the plate are hidden again, and this cannot be undone. The seller will be able to reopen the listing.',
      paymentWarning:
        'The payment is marked as received. Settle the refund and save the contacts before you cancel.',
      confirm: 'Yes, cancel the deal',
      done: 'The deal is cancelled.',
    },
    offSale: 'Not taking bids for now',
    leave: { seller: 'See my listings', buyer: 'Keep browsing' },
    hiddenNote:
      'The contacts and the plate are hidden again. Do not pay or hand over anything for this deal.',
    reopenHint: 'If you reopen it, bidding starts from zero and we tell the earlier bidders.',
    reopen: 'Reopen listing',
    reopened: 'Your vehicle is on sale again.',
    deleteListing: 'Delete listing',
  },

  checklist: {
    title: 'Closing safely',
    progress: '{{completedCount}} of {{stepCount}}',
    completedBy: {
      self: 'Marked by you',
      seller: 'Marked by the seller',
      buyer: 'Marked by the buyer',
    },
    sellerOnly: 'Only the seller can mark this step.',
    reminderNote: 'We remind you both every week until the transfer is marked as registered.',
    links: { runt: 'Open the RUNT', simit: 'Open the SIMIT', cost: 'Calculate transfer costs' },
    steps: {
      registryCheck: {
        title: 'Check the RUNT and the SIMIT',
        summary: 'Owner, lien and fines',
        advice:
          'Deal only with the registered owner. Unpaid fines or taxes, or an expired SOAT or roadworthiness test, block the transfer.',
      },
      inspection: {
        title: 'Have it inspected',
        summary: 'By day, where the buyer chooses',
        advice: 'Never pay to “reserve” a vehicle that you have not seen. It is a common fraud.',
      },
      policeCheck: {
        title: 'Get the police check',
        summary: 'Theft record and improntas',
        advice:
          'The engine and chassis numbers must match the registration card. This is how cloned vehicles and forged papers come to light.',
      },
      signing: {
        title: 'Sign the documents',
        summary: 'Sale contract, form and mandate',
        advice:
          'Never sign an open transfer: the form always carries the buyer’s name. Both of you must be registered in the RUNT.',
      },
      payment: {
        title: 'Confirm the payment at the bank',
        summary: 'A receipt is not a payment',
        advice:
          'Pay only into the owner’s account. As the seller, look at the balance in your own bank: a screenshot can be faked and a cheque can bounce.',
      },
      transferFiling: {
        title: 'File the transfer',
        summary: 'You have 60 business days',
        advice:
          'File it where the vehicle is registered. The seller pays the withholding tax, and the fees are usually split.',
      },
      handover: {
        title: 'Hand it over',
        summary: 'Vehicle, keys and papers',
        advice:
          'Hand over only once the money shows in your bank. Write down the date, the time and the mileage.',
      },
      transferRegistration: {
        title: 'Confirm the registration',
        summary: 'The RUNT shows the new owner',
        advice: 'Until the transfer is registered, fines and taxes go to the seller.',
      },
    },
  },

  introductions: {
    title: 'My introductions',
    operatorTitle: 'Introductions',
    nextStep: 'Next: {{step}}',
    allStepsCompleted: 'Every step is marked',
    reopenPrompt: 'You can reopen the listing',
    emptyTitle: 'No introductions yet',
    emptyMessage:
      'When you accept a bid, or yours is accepted, the contacts and the closing steps appear here.',
    emptyAction: 'Explore vehicles',
    operatorEmptyTitle: 'Nothing here',
    operatorEmptyMessage: 'No introduction has this status. Choose another above.',
  },

  questions: {
    title: 'Questions',
    buyerNote: 'They are anonymous, and public once the seller answers.',
    sellerNote: 'Each question becomes public when you answer it.',
    loadFailed: 'We could not load the questions.',
    seeAll: 'See all questions',
    own: 'Your question · {{timeAgo}}',
    unanswered: 'Unanswered',
    emptyTitle: 'No questions yet',
    buyerEmptyMessage: 'Ask what you need to know before you bid.',
    sellerEmptyMessage: 'We will tell you when someone asks about your vehicle.',
    closedEmptyMessage: 'This listing is not taking questions.',
    ask: 'Ask a question',
    askTitle: 'Ask the seller',
    textLabel: 'Your question',
    textHint: 'Nobody will see your name. Leave out phone numbers, emails, links and plates.',
    suggestions: [
      'Can I have it inspected?',
      'Where is it registered?',
      'Is there a service history?',
    ],
    send: 'Send question',
    sent: 'Your question is sent. We will tell you when it is answered.',
    answer: 'Answer',
    editAnswer: 'Edit answer',
    answerLabel: 'Your answer',
    answerHint: 'It will be public. Leave out phone numbers, emails, links and the plate.',
    publishAnswer: 'Publish answer',
    answerPublished: 'Your answer is published.',
  },

  errors: {
    introduction_failed: 'This deal was cancelled.',
    seller_only: 'Only the seller can do this.',
    party_only: 'Only the seller and the buyer can do this.',
    questions_closed: 'This listing no longer takes questions or answers.',
  },
};
