import { StyleSheet, View } from 'react-native';
import { layout } from '../styles/layout';
import { AppText, Hint } from './AppText';

/** Big numbers side by side, each over its label. */
export function Figures({ figures }) {
  return (
    <View style={layout.wrap}>
      {figures.map(({ label, value }) => (
        <View
          key={label}
          accessible
          role="group"
          aria-label={`${label}: ${value}`}
          style={styles.figure}
        >
          <AppText variant="hero" color="deep">
            {value}
          </AppText>
          <Hint>{label}</Hint>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minWidth: '28%', alignItems: 'center' },
});
