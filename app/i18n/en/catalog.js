export const catalog = {
  servicesTitle: 'Services',
  services: {
    transferCost: {
      title: 'Transfer costs',
      description: 'Who pays what, and what you keep',
    },
    priceTool: {
      title: 'What is it worth?',
      description: 'Three prices, by how soon you sell',
    },
    consignment: {
      title: 'How consignment works',
      description: 'We sell it for you in the showroom',
    },
    runt: {
      title: 'Look up the RUNT',
      description: 'Liens, seizures, SOAT insurance and roadworthiness test',
    },
    simit: {
      title: 'Look up the SIMIT',
      description: 'Unpaid traffic fines',
    },
    anonymity: {
      title: 'Anonymous until the deal',
      description: 'Names, phones and the plate are shared only once a bid is accepted.',
    },
    priceRating: {
      title: 'Prices in context',
      description: 'We compare the price with the guide and warn you when it is too low.',
    },
    declaration: {
      title: 'Papers before you bid',
      description: 'See what the seller declares, and what was left undeclared.',
    },
    checklist: {
      title: 'Closing, step by step',
      description: 'A shared checklist and the documents, until the transfer is registered.',
    },
  },
  registries: 'Check before you pay',
  registriesHint: 'Official sites. They open in your browser.',
  protections: 'How Trato protects both sides',
  commonFrauds: 'Common frauds',
  fraudsHint: 'Spot them in time.',
  frauds: {
    deposit: {
      title: 'The bargain with a deposit',
      description:
        'The price is very low, others are supposedly interested, and they ask for money to hold it.',
      advice: 'Never pay anything before you see the vehicle.',
    },
    receipt: {
      title: 'The fake payment receipt',
      description: 'They show a transfer that does not exist, or a cheque that later bounces.',
      advice: 'Hand the vehicle over only when the money is available in your own bank.',
    },
    clone: {
      title: 'The cloned vehicle',
      description: 'A stolen vehicle carries the plate and papers copied from an identical one.',
      advice:
        'Ask for the police inspection, and compare the engine and chassis imprints with the registration card.',
    },
    unfiledTransfer: {
      title: 'The transfer that is never filed',
      description:
        'The buyer never files the transfer, and fines and taxes keep arriving in your name.',
      advice: 'Never sign a form without the buyer’s details, and confirm the change in the RUNT.',
    },
    middleman: {
      title: 'The fake middleman',
      description: 'Someone copies a listing, talks to each side separately and keeps the payment.',
      advice: 'Pay only the registered owner. If someone else listed your plate, report it.',
    },
    loanFee: {
      title: 'The fee to release a loan',
      description:
        'A supposed advisor asks for an advance payment, or for the code sent to your phone.',
      advice: 'Advisors never ask for money or codes. Share them with nobody.',
    },
  },

  transferCostTitle: 'Transfer costs',
  salePrice: 'Sale price',
  whoPaysWhat: 'Who pays what?',
  enterPrice: 'Enter the sale price to see each side’s share.',
  totalCost: 'The transfer costs',
  sellerPays: 'The seller pays',
  buyerPays: 'The buyer pays',
  ifSelling: 'If you sell',
  ifBuying: 'If you buy',
  withholdingAt: 'Withholding tax ({{rate}})',
  halfOfFee: 'Half of the transfer fee',
  youKeep: 'You keep',
  youPay: 'You pay in total',
  ratesUsed: 'Rates we used',
  sinceDate: 'From {{date}}',
  feeFromEarlierYear:
    'This fee is from an earlier year. Fees change every January, so it may be higher today.',
  transferDisclaimer:
    'This is an estimate. The fee depends on the city where the vehicle is registered, and splitting it is a custom that you can change. It excludes fines, unpaid taxes, an inspection and a filing agent.',
  noRatesTitle: 'We have no rates yet',
  noRatesMessage: 'Ask the transit office where the vehicle is registered.',

  saved: 'Change saved.',
  deleted: 'Deleted.',
  delete: 'Delete',
  confirmDelete: 'Delete this value?',

  catalogTitle: 'Makes and models',
  searchMake: 'Search for a make',
  addMake: 'Add make',
  newMake: 'New make',
  editMake: 'Edit make',
  noMakesTitle: 'That make is missing',
  noMakesMessage: 'Check the spelling, or add it to the catalog.',
  addModel: 'Add model',
  newModel: 'New model',
  editModel: 'Edit model',
  noModelsTitle: 'No models yet',
  noModelsMessage: 'Add the first one, so that sellers can choose this make.',
  name: 'Name',
  motorcycleNameHint: 'Include the displacement, as in Pulsar 150.',
  aliases: 'Other names (optional)',
  aliasesHint: 'As price files spell it. Separate them with commas.',
  firstYear: 'First year',
  lastYear: 'Last year',
  stillSold: 'Still sold',
  sinceYear: 'From {{firstYear}}',

  pricesTitle: 'Reference prices',
  chooseModelTitle: 'Choose a model',
  chooseModelMessage: 'The guide uses the median of all sources for each model and year.',
  noPricesTitle: 'No prices yet',
  noPricesMessage: 'Until you add one, sellers of this model set their own price.',
  addPrice: 'Add price',
  newPrice: 'New price',
  editPrice: 'Edit price',
  price: 'Price',
  source: 'Source',
  sourceHint: 'Users see it beside the value.',
  deletePriceMessage: 'The guide will stop using the {{year}} price from {{source}}.',

  ratesTitle: 'Rates and fees',
  rateKinds: {
    usuryCap: 'Usury cap',
    carTransferFee: 'Car transfer fee',
    motorcycleTransferFee: 'Motorcycle transfer fee',
    withholdingTax: 'Withholding tax',
  },
  rateUses: {
    usuryCap: 'Changes every month. The simulator warns above it.',
    carTransferFee: 'Changes every January.',
    motorcycleTransferFee: 'Changes every January.',
    withholdingTax: 'The seller pays it.',
  },
  rateUnits: {
    usuryCap: '% effective annual',
    withholdingTax: '% of the price',
  },
  addRate: 'Add value: {{title}}',
  noCurrentRate: 'No value is in force. Add one for the app to use.',
  outdatedFee: 'The value is from an earlier year. Add this year’s.',
  currentRate: 'In force',
  scheduledRate: 'Scheduled',
  pastRate: 'Past',
  duringMonth: 'In {{month}} {{year}}',
  value: 'Value',
  effectiveDate: 'In force from',
  usuryDateHint: 'It applies to the whole month of this date.',
  deleteRateMessage: 'The app will stop using the value of {{value}}.',

  errors: {
    duplicate_catalog_name: 'That name is already in the catalog.',
    last_year_before_first: 'It cannot be before the first year.',
    year_outside_model: 'This model was not sold in that year.',
    duplicate_price_reference:
      'This source already has a price for that year. Edit it in the list.',
    duplicate_rate: 'That date already has a value. Edit it in the list.',
    rate_out_of_range: 'Check the value: it is out of range.',
    max_decimal_places: 'Use at most two decimals.',
  },
};
