// The five tabs.
export const tabs = [
  {
    name: 'Today',
    path: '',
    getComponent: () => require('../screens/today/TodayScreen').default,
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    name: 'Schedule',
    path: 'schedule',
    getComponent: () => require('../screens/schedule/ScheduleScreen').default,
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  {
    name: 'Leads',
    path: 'leads',
    getComponent: () => require('../screens/leads/LeadsScreen').default,
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  {
    name: 'Inbox',
    path: 'inbox',
    getComponent: () => require('../screens/inbox/InboxScreen').default,
    icon: 'message-text-outline',
    activeIcon: 'message-text',
  },
  {
    name: 'More',
    path: 'more',
    getComponent: () => require('../screens/more/MoreScreen').default,
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
];
