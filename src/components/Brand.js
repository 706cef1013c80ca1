import { Path, Svg } from 'react-native-svg';
import mark from '../assets/mark.json';
import { colors } from '../styles/colors';

export function Brand({ size }) {
  return (
    <Svg aria-hidden width={size} height={size} viewBox={mark.viewBox}>
      <Path d={mark.outline} fill={colors.primary} />
    </Svg>
  );
}
