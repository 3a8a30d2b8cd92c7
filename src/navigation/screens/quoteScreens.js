export const quoteScreens = [
  {
    name: 'Quotes',
    path: 'quotes',
    getComponent: () => require('../../screens/quotes/QuotesScreen').default,
  },
  {
    name: 'QuoteBuilder',
    path: 'quotes/:quoteId',
    getComponent: () =>
      require('../../screens/quotes/QuoteBuilderScreen').default,
  },
  {
    name: 'QuoteChoice',
    path: 'quotes/:quoteId/accept',
    getComponent: () =>
      require('../../screens/quotes/QuoteChoiceScreen').default,
  },
  {
    name: 'QuoteSigning',
    path: 'quotes/:quoteId/sign',
    getComponent: () =>
      require('../../screens/quotes/QuoteSigningScreen').default,
  },
  {
    name: 'PricingSettings',
    path: 'settings/pricing',
    getComponent: () =>
      require('../../screens/pricing/PricingSettingsScreen').default,
    isOwnerOnly: true,
  },
];
