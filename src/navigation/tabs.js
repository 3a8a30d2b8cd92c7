// The five tabs.
import InboxScreen from '../screens/inbox/InboxScreen';
import LeadsScreen from '../screens/leads/LeadsScreen';
import MoreScreen from '../screens/more/MoreScreen';
import ScheduleScreen from '../screens/schedule/ScheduleScreen';
import TodayScreen from '../screens/today/TodayScreen';

export const tabs = [
  {
    name: 'Today',
    path: '',
    component: TodayScreen,
    icon: 'home-outline',
    activeIcon: 'home',
  },
  {
    name: 'Schedule',
    path: 'schedule',
    component: ScheduleScreen,
    icon: 'calendar-month-outline',
    activeIcon: 'calendar-month',
  },
  {
    name: 'Leads',
    path: 'leads',
    component: LeadsScreen,
    icon: 'account-multiple-outline',
    activeIcon: 'account-multiple',
  },
  {
    name: 'Inbox',
    path: 'inbox',
    component: InboxScreen,
    icon: 'message-text-outline',
    activeIcon: 'message-text',
  },
  {
    name: 'More',
    path: 'more',
    component: MoreScreen,
    icon: 'view-grid-outline',
    activeIcon: 'view-grid',
  },
];
