// Draws the root stack in the browser: one screen when narrow, and side navigation with list beside
// detail when wide. Both use one element tree, so resizing the window keeps what was typed.
import { getFocusedRouteNameFromRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import EmptyState from '../../components/common/EmptyState';
import { OpenRecordContext } from '../../components/common/OpenRecordMarker';
import { colors } from '../../constants/theme';
import { PaneContext, useIsOfficeLayout } from '../../hooks/usePane';
import { getListRouteIndex } from '../stackRouter';
import PaneFocus from './PaneFocus';
import SideNavigation from './SideNavigation';

// These use the whole width, and keep the larger share of it beside a detail.
const WIDE_DESTINATIONS = ['Today', 'Schedule', 'Reports'];

const OfficeLayout = ({ state, descriptors, navigation }) => {
  const isOffice = useIsOfficeLayout();
  const listIndex = getListRouteIndex(state.routes);
  const destination =
    listIndex > 0
      ? state.routes[listIndex].name
      : (getFocusedRouteNameFromRoute(state.routes[0]) ?? 'Today');
  const isWideDestination = WIDE_DESTINATIONS.includes(destination);
  const stylesByPane = {
    list: isWideDestination ? styles.wide : styles.narrow,
    detail: isWideDestination ? styles.narrow : styles.wide,
    single: styles.single,
    hidden: styles.hidden,
  };

  const getPane = index => {
    if (isOffice && index === listIndex) {
      return 'list';
    }
    if (index === state.index) {
      return isOffice ? 'detail' : 'single';
    }
    return 'hidden';
  };

  return (
    <View style={styles.row}>
      {isOffice && (
        <SideNavigation destination={destination} navigation={navigation} />
      )}
      <View role="main" style={styles.row}>
        {state.routes.map((route, index) => (
          <View
            key={route.key}
            aria-hidden={getPane(index) === 'hidden'}
            style={stylesByPane[getPane(index)]}
          >
            {index > 0 && <PaneFocus />}
            <PaneContext value={isOffice ? getPane(index) : 'single'}>
              <OpenRecordContext
                value={
                  getPane(index) === 'list'
                    ? state.routes[index + 1]?.params
                    : undefined
                }
              >
                {descriptors[route.key].render()}
              </OpenRecordContext>
            </PaneContext>
          </View>
        ))}
        {isOffice && !isWideDestination && state.index === listIndex && (
          <View style={[styles.wide, styles.placeholder]}>
            <EmptyState
              icon="gesture-tap"
              title="Nothing open"
              message="Choose one on the left to see it here."
            />
          </View>
        )}
      </View>
    </View>
  );
};

const paneBorder = { borderLeftWidth: 1, borderLeftColor: colors.border };

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.page },
  single: { flex: 1, contain: 'strict' },
  wide: { ...paneBorder, flex: 1 },
  narrow: { ...paneBorder, width: 400 },
  // Unlike `display: none`, this keeps a covered list's size and scroll position.
  hidden: {
    position: 'absolute',
    width: '100%',
    height: '100%',
    zIndex: -1,
    contentVisibility: 'hidden',
  },
  placeholder: { justifyContent: 'center' },
});

export default OfficeLayout;
