import { View } from 'react-native';
import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { IconDisc } from './IconDisc';

export function Highlight({ icon, text }) {
  return (
    <View style={layout.row}>
      <IconDisc icon={icon} size={40} color="gold" fill="deep" />
      <AppText style={layout.fill}>{text}</AppText>
    </View>
  );
}
