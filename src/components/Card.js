import { StyleSheet, View } from 'react-native';
import { CARD_RADIUS } from '../styles/layout';
import { edges, fills } from '../styles/paint';
import { Tappable } from './Tappable';

export function Card({ color = 'surface', style, ...props }) {
  const Box = props.onPress ? Tappable : View;
  const edge = color === 'surface' ? 'outline' : color;
  return <Box style={[styles.card, fills[color], edges[edge], style]} {...props} />;
}

const styles = StyleSheet.create({
  card: { borderRadius: CARD_RADIUS, borderWidth: 1, padding: 16, gap: 10 },
});
