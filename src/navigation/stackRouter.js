// Adjusts how the root stack answers a NAVIGATE action.
import { StackActions } from '@react-navigation/native';
import isEqual from 'lodash-es/isEqual.js';
import { MENU_SCREEN_NAMES } from '../constants/menu';

/** The list route is the tabs, or the menu destination that was opened directly over them. */
export const getListRouteIndex = routes =>
  MENU_SCREEN_NAMES.includes(routes[1]?.name) ? 1 : 0;

// In the wide layout the list stays in reach, and opening a record from it replaces the detail pane.
const popToSourceList = (state, action, rootState) => {
  const index = getListRouteIndex(state.routes);
  const listRoute = rootState.routes[index];
  const isFromList = [listRoute, ...(listRoute?.state?.routes ?? [])].some(
    route => action.source && route?.key === action.source,
  );
  return isFromList
    ? { ...state, index, routes: state.routes.slice(0, index + 1) }
    : state;
};

// By default the open screen would be reused, carrying its unsaved input over to another record.
const pushForOtherRecord = (state, action) => {
  const { name, params } = action.payload;
  const topRoute = state.routes[state.index];
  const isOtherRecord =
    state.index > 0 &&
    name === topRoute.name &&
    !isEqual(params, topRoute.params);
  return isOtherRecord ? StackActions.push(name, params) : action;
};

/** `getRootState` returns the navigation state with its nested routes. */
export const createRouterOverride = getRootState => stackRouter => ({
  getStateForAction: (state, action, options) => {
    if (action.type !== 'NAVIGATE') {
      return stackRouter.getStateForAction(state, action, options);
    }
    const baseState = popToSourceList(state, action, getRootState());
    return stackRouter.getStateForAction(
      baseState,
      pushForOtherRecord(baseState, action),
      options,
    );
  },
});
