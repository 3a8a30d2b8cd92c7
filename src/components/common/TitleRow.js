// A list card's title, with children such as an amount or a time at its end.
import { PixelRatio, StyleSheet } from 'react-native';
import Row from './Row';
import Text from './Text';

const TitleRow = ({ title, children }) => (
  <Row wraps style={styles.row}>
    <Text variant="strong" numberOfLines={1} style={styles.title}>
      {title}
    </Text>
    {children}
  </Row>
);

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  // With large text the children move to the next line, so that the title stays readable.
  title: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 96 * Math.min(PixelRatio.getFontScale(), 2),
  },
});

export default TitleRow;
