// How the root stack divides into a list pane and a detail pane.
import { MENU_SCREEN_NAMES } from '../../constants/menu';

/** The list pane shows the tabs, or the menu destination that was opened directly over them. */
export const getListRouteIndex = routes =>
  MENU_SCREEN_NAMES.includes(routes[1]?.name) ? 1 : 0;

/**
 * Overrides the stack router so that opening a record from the list pane replaces the detail pane's
 * screens. `getRootState` returns the navigation state with its nested routes.
 */
export const createPaneRouter = getRootState => stackRouter => ({
  getStateForAction: (state, action, options) => {
    const listIndex = getListRouteIndex(state.routes);
    if (action.type !== 'NAVIGATE' || state.index === listIndex) {
      return stackRouter.getStateForAction(state, action, options);
    }
    const listRoute = getRootState().routes[listIndex];
    const isFromListPane = [listRoute, ...(listRoute.state?.routes ?? [])].some(
      route => route.key === action.source,
    );
    const baseState = isFromListPane
      ? {
          ...state,
          index: listIndex,
          routes: state.routes.slice(0, listIndex + 1),
        }
      : state;
    return stackRouter.getStateForAction(baseState, action, options);
  },
});
