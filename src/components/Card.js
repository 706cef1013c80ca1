import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { CARD_RADIUS } from '../styles/layout';
import { Tappable } from './Tappable';

export function Card({ color = 'surface', style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  const paint = {
    backgroundColor: colors[color],
    borderColor: color === 'surface' ? colors.outline : colors[color],
  };
  return <Box style={[styles.card, paint, style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, padding: 16, gap: 10 },
});
