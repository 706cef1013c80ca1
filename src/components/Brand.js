import { Image } from 'react-native';
import mark from '../assets/mark.png';

export function Brand({ size }) {
  return <Image aria-hidden source={mark} style={{ width: size, height: size }} />;
}
