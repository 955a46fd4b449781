import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {useIsLargeText} from '../../hooks/useIsLargeText';
import {SIZES} from '../../theme/sizes';
import {Row} from '../Row';

interface Props {
  /** The relative width of each field. Equal by default. */
  weights?: number[];
  children: ReactNode;
}

/** Fields side by side, or one below the other at a large font scale. */
export function FieldRow({weights = [], children}: Props): ReactElement {
  if (useIsLargeText()) {
    return <View style={styles.column}>{children}</View>;
  }
  return (
    <Row style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={{flex: weights[index] ?? 1}}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  column: {gap: SIZES.gap},
  row: {alignItems: 'flex-start'},
});
