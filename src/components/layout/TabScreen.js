// The frame of a tab: gradient header, offline bar and content. `headerContent` goes below the title.
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  colors,
  MAX_HEADER_FONT_SCALE,
  radii,
  spacing,
} from '../../constants/theme';
import Row from '../common/Row';
import Text from '../common/Text';
import SlowCallSpinner from '../sync/SlowCallSpinner';
import SyncStatusBar from '../sync/SyncStatusBar';
import HeaderGradient from './HeaderGradient';

const TabScreen = ({ title, subtitle, actions, headerContent, children }) => {
  const { top } = useSafeAreaInsets();
  return (
    <View style={styles.screen}>
      <View style={[styles.header, { paddingTop: top + spacing.xl }]}>
        <HeaderGradient />
        <Row>
          <View style={styles.fill}>
            <Text
              role="heading"
              variant="title"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              color="onFill"
              numberOfLines={2}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text
                variant="secondary"
                maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
                color="onFill"
                numberOfLines={2}
              >
                {subtitle}
              </Text>
            ) : null}
          </View>
          <SlowCallSpinner color="onFill" />
          {actions}
        </Row>
        {headerContent}
      </View>
      <View style={styles.fill}>{children}</View>
      <SyncStatusBar />
    </View>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  header: {
    padding: spacing.lg,
    paddingBottom: spacing.xl,
    overflow: 'hidden',
    borderBottomLeftRadius: radii.header,
    borderBottomRightRadius: radii.header,
    backgroundColor: colors.headerBottom,
  },
  fill: { flex: 1 },
});

export default TabScreen;
