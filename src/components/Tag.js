import { StyleSheet, View } from 'react-native';
import { fills } from '../styles/paint';
import { AppText } from './AppText';

const LOOKS = {
  quiet: { fill: 'tint', color: 'deep' },
  success: { fill: 'rightTint', color: 'right' },
  bold: { fill: 'deep', color: 'gold' },
};

export function Tag({ text, look = 'quiet' }) {
  const { fill, color } = LOOKS[look];
  return (
    <View style={[styles.tag, fills[fill]]}>
      <AppText variant="label" color={color}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: { maxWidth: '100%', borderRadius: 14, paddingHorizontal: 10, paddingVertical: 4 },
});
