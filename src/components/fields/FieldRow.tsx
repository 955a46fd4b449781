import {Children, type ReactElement, type ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {Row} from '../Row';

interface Props {
  /** The relative width of each field. Equal by default. */
  weights?: number[];
  children: ReactNode;
}

export function FieldRow({weights = [], children}: Props): ReactElement {
  return (
    <Row style={styles.row}>
      {Children.map(children, (child, index) => (
        <View style={{flex: weights[index] ?? 1}}>{child}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-start'},
});
