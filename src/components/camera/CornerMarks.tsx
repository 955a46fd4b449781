import {useState, type ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';
import {useColors} from '../../context/ThemeContext';

const LINE_WIDTH = 4;
const RADIUS = 16;

interface Props {
  /** Width divided by height. */
  aspectRatio: number;
}

/** Marks the largest rectangle of `aspectRatio` that fits the free space. */
export function CornerMarks({aspectRatio}: Props): ReactElement {
  const colors = useColors();
  const [area, setArea] = useState({width: 0, height: 0});
  const width = Math.min(area.width, area.height * aspectRatio);

  return (
    <View style={styles.area} onLayout={event => setArea(event.nativeEvent.layout)} aria-hidden>
      {width > 0 && (
        <View style={[styles.rectangle, {width, height: width / aspectRatio}]}>
          {Object.entries(cornerStyles).map(([name, cornerStyle]) => (
            <View key={name} style={[styles.corner, cornerStyle, {borderColor: colors.onFill}]} />
          ))}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  area: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginHorizontal: RADIUS,
    pointerEvents: 'none',
  },
  rectangle: {position: 'absolute'},
  corner: {position: 'absolute', width: 42, height: 42, maxWidth: '30%', maxHeight: '30%'},
});

const cornerStyles = StyleSheet.create({
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderTopLeftRadius: RADIUS,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderTopRightRadius: RADIUS,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: LINE_WIDTH,
    borderLeftWidth: LINE_WIDTH,
    borderBottomLeftRadius: RADIUS,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: LINE_WIDTH,
    borderRightWidth: LINE_WIDTH,
    borderBottomRightRadius: RADIUS,
  },
});
