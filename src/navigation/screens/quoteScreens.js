import PricingSettingsScreen from '../../screens/pricing/PricingSettingsScreen';
import QuoteBuilderScreen from '../../screens/quotes/QuoteBuilderScreen';
import QuoteChoiceScreen from '../../screens/quotes/QuoteChoiceScreen';
import QuoteSigningScreen from '../../screens/quotes/QuoteSigningScreen';
import QuotesScreen from '../../screens/quotes/QuotesScreen';

export const quoteScreens = [
  { name: 'Quotes', path: 'quotes', component: QuotesScreen },
  {
    name: 'QuoteBuilder',
    path: 'quotes/:quoteId',
    component: QuoteBuilderScreen,
  },
  {
    name: 'QuoteChoice',
    path: 'quotes/:quoteId/accept',
    component: QuoteChoiceScreen,
  },
  {
    name: 'QuoteSigning',
    path: 'quotes/:quoteId/sign',
    component: QuoteSigningScreen,
  },
  {
    name: 'PricingSettings',
    path: 'settings/pricing',
    component: PricingSettingsScreen,
    isOwnerOnly: true,
  },
];
