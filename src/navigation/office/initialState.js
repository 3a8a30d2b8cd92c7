// When the wide layout starts on a record's link, as after a reload, the record's list opens beside it.
import { getStateFromPath } from '@react-navigation/native';
import uniqBy from 'lodash-es/uniqBy.js';

const LIST_PATHS_BY_SEGMENT = {
  appointments: 'schedule',
  'change-orders': 'jobs',
  customers: 'customers',
  imports: 'imports',
  jobs: 'jobs',
  leads: 'leads',
  quotes: 'quotes',
  reports: 'reports',
  settings: 'settings',
  team: 'settings',
  threads: 'inbox',
};

export const getOfficeStateFromPath = (path, config) => {
  const state = getStateFromPath(path, config);
  const listPath = LIST_PATHS_BY_SEGMENT[/[\w-]+/.exec(path)?.[0]];
  if (!state || !listPath) {
    return state;
  }
  const listRoutes = getStateFromPath(listPath, config).routes;
  const routes = uniqBy([...listRoutes, ...state.routes], 'name');
  return { routes, index: routes.length - 1 };
};
