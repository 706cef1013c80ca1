import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import ConfettiCannon from 'react-native-confetti-cannon';
import { useMotionAllowed } from '../../hooks/useMotion';
import { colors } from '../../styles/colors';

const PAPER_COLORS = [colors.primary, colors.deep, colors.gold, colors.right];

export function Confetti() {
  const { width } = useWindowDimensions();
  const [hasFallen, setFallen] = useState(false);
  if (!useMotionAllowed() || hasFallen) return null;
  return (
    <View aria-hidden testID="confetti" style={[StyleSheet.absoluteFill, styles.sky]}>
      <ConfettiCannon
        count={40}
        origin={{ x: width / 2, y: -20 }}
        colors={PAPER_COLORS}
        fallSpeed={2200}
        fadeOut
        onAnimationEnd={() => setFallen(true)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  sky: { overflow: 'hidden', pointerEvents: 'none' },
});
