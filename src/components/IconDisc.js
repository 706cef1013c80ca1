import { StyleSheet, View } from 'react-native';
import { avatarColors, colors } from '../styles/colors';
import { PILL_RADIUS } from '../styles/layout';
import { AppText } from './AppText';

function Disc({ size, backgroundColor, children }) {
  return (
    <View aria-hidden style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      {children}
    </View>
  );
}

export function IconDisc({ icon: Icon, size = 44, color = 'primary', fill = 'tint' }) {
  return (
    <Disc size={size} backgroundColor={colors[fill]}>
      <Icon size={size / 2} color={colors[color]} />
    </Disc>
  );
}

export function Avatar({ profile, size = 44 }) {
  const [initial] = profile.name.toUpperCase();
  return (
    <Disc size={size} backgroundColor={avatarColors[profile.avatarColor]}>
      <AppText variant={size > 56 ? 'hero' : 'heading'} color="surface" allowFontScaling={false}>
        {initial}
      </AppText>
    </Disc>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: PILL_RADIUS, alignItems: 'center', justifyContent: 'center' },
});
