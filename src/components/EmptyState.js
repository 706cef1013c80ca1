import { StyleSheet, View } from 'react-native';
import { AppText, Heading } from './AppText';
import { IconDisc } from './IconDisc';

export function EmptyState({ icon, title, body, children }) {
  return (
    <View style={styles.empty}>
      <IconDisc icon={icon} size={80} />
      <Heading centered>{title}</Heading>
      <AppText color="muted" centered>
        {body}
      </AppText>
      <View style={styles.actions}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  empty: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', gap: 14, padding: 12 },
  actions: { minWidth: '60%', maxWidth: '100%', gap: 8 },
});
