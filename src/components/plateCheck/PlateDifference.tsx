import type {ReactElement} from 'react';
import {StyleSheet, Text} from 'react-native';
import {AppText} from '../AppText';

interface Props {
  plate: string;
  comparedPlate: string;
}

/** Shows `plate` in a warning, and underlines the characters that differ from `comparedPlate`. */
export function PlateDifference({plate, comparedPlate}: Props): ReactElement {
  return (
    <AppText variant="monoSmall" color="warning">
      {[...plate].map((character, index) => (
        <Text key={index} style={character !== comparedPlate[index] && styles.difference}>
          {character}
        </Text>
      ))}
    </AppText>
  );
}

const styles = StyleSheet.create({
  difference: {textDecorationLine: 'underline'},
});
