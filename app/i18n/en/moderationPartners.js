export const partnerTexts = {
  kinds: { dealer: 'Dealer', lender: 'Lender' },

  apply: {
    screenTitle: 'Trato partners',
    title: 'Bring your company to Trato',
    message: 'We review every application before giving access.',
    benefits: {
      dealer: 'Make offers on vehicles listed for 60 days.',
      lender: 'Receive applications and answer through your advisors.',
    },
    companyName: 'Company name',
    companyNameHint: 'This is how users will see it.',
    about: 'About your company (optional)',
    aboutHint: 'Branches, years in business and your position.',
    submit: 'Send application',
    sent: 'We sent your application.',
    pendingTitle: 'We are reviewing your application',
    pendingMessage: "We may contact you to confirm the company's details.",
    pendingNotice: 'We will tell you our decision. If we approve it, you will see a new tab.',
    rejectedTitle: 'Your application was not approved',
    rejectedMessage: 'Reason: {{reason}}\nYou can correct it and send it again.',
    inactiveTitle: '{{name}} is deactivated',
    inactiveMessage: 'Your personal account is unchanged. We will tell you if we reactivate it.',
    openAccount: 'Go to Account',
    openTab: 'Go to {{tab}}',
    staff: {
      dealer: {
        title: 'You work with {{name}}',
        message: 'You can now make offers on vehicles that are open to dealers.',
      },
      advisor: {
        title: 'You work with {{name}}',
        message: 'You can now answer the credit applications that come in.',
      },
      operator: {
        title: 'You are on the Trato team',
        message: 'Partner applications come to you for approval.',
      },
    },
  },

  partners: {
    title: 'Partners',
    sections: { pending: 'Applications', partners: 'Companies', rejected: 'Rejected' },
    showApplications: 'See applications',
    empty: {
      pending: {
        title: 'No pending applications',
        message: 'Invite dealers and lenders to send theirs from the Account tab.',
      },
      partners: {
        title: 'No partners yet',
        message: 'A company appears here when you approve its application.',
      },
      rejected: {
        title: 'No rejected applications',
        message: 'The ones you reject stay here, with their reason.',
      },
    },
  },

  application: {
    title: 'Partner application',
    kind: 'Kind of company',
    sentOn: 'Sent on',
    applicant: 'Applicant',
    statuses: { pending: 'In review', approved: 'Approved', rejected: 'Rejected' },
    advice: {
      dealer: 'Before approving, look up the NIT in RUES and confirm that this person works there.',
      lender:
        'A lender receives the income and ID of credit applicants. Look up the NIT in RUES and confirm that this person works there.',
    },
    approve: 'Approve',
    approveTitle: 'Approve {{name}}?',
    approveMessages: {
      dealer: '{{applicant}} can then make offers for the company straight away.',
      lender: '{{applicant}} then receives new credit applications, with their details.',
    },
    confirmApproval: 'Approve partner',
    approved: '{{name}} is now a partner.',
    reject: 'Reject',
    rejectTitle: 'Reject the application',
    rejectHint: 'The applicant will read this reason and can apply again.',
    rejectSuggestions: ['We could not find the NIT.', 'We could not confirm your position.'],
    confirmRejection: 'Reject application',
    rejected: 'You rejected the application.',
  },

  partner: {
    title: 'Partner',
    active: 'Active',
    inactive: 'Deactivated',
    since: 'Partner since',
    staff: 'Team',
    staffCount_zero: 'no team',
    staffCount_one: '1 person',
    staffCount_other: '{{count}} people',
    noProfile: 'Profile not completed',
    noStaff: {
      dealer: 'Nobody can make offers for it until you add a person.',
      lender: 'Its credit applications stay undelivered until you add an advisor.',
    },
    addStaff: 'Add a person',
    addStaffMessages: {
      dealer: 'They can then make offers for {{name}}.',
      lender: 'They can then read and answer the credit applications of {{name}}.',
    },
    contact: 'Email or mobile number',
    contactHint: 'The one they sign in to Trato with.',
    confirmAddition: 'Add to the team',
    staffAdded: 'They are now on the team.',
    removeStaff: 'Remove {{name}}',
    removeTitle: 'Remove {{name}}?',
    removeMessages: {
      dealer: 'They lose access at once, and the open offers they made expire.',
      lender: 'They lose access at once, and their applications pass to the rest of the team.',
    },
    confirmRemoval: 'Remove from the team',
    staffRemoved: 'They are no longer on the team.',
    deactivate: {
      action: 'Deactivate partner',
      title: 'Deactivate {{name}}?',
      dealer: 'Its whole team loses access at once, and its open offers expire.',
      lender:
        'Its whole team loses access at once. We withdraw the applications it has not decided, and tell the applicants.',
      confirm: 'Deactivate',
      done: 'You deactivated the partner.',
    },
    reactivate: {
      action: 'Reactivate partner',
      title: 'Reactivate {{name}}?',
      dealer: 'Its team gets access again. Expired offers do not come back.',
      lender: 'Its team gets access again and receives new applications.',
      confirm: 'Reactivate',
      done: 'You reactivated the partner.',
    },
  },
};
