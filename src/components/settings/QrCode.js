// A QR code, dark on white in both color schemes so that any camera reads it.
import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';
import { SvgXml } from 'react-native-svg';
import { renderSVG } from 'uqr';

const SIZE = 176;

const QrCode = ({ text, label }) => {
  const svg = useMemo(() => renderSVG(text, { border: 4 }), [text]);
  return (
    <View role="img" aria-label={label} style={styles.frame}>
      <SvgXml xml={svg} width={SIZE} height={SIZE} />
    </View>
  );
};

const styles = StyleSheet.create({
  frame: { alignSelf: 'center' },
});

export default QrCode;
