import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, StyleSheet } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText, Heading } from './AppText';
import { Button } from './Button';
import { Card } from './Card';

export function Dialog({
  title,
  body,
  confirmLabel,
  cancelLabel,
  look = 'danger',
  busy,
  onConfirm,
  onCancel,
  children,
}) {
  const { t } = useTranslation();
  return (
    <Modal
      transparent
      statusBarTranslucent
      supportedOrientations={['portrait', 'portrait-upside-down', 'landscape']}
      aria-label={title}
      onRequestClose={() => busy || onCancel()}
    >
      <ScrollView
        keyboardShouldPersistTaps="handled"
        style={styles.scrim}
        contentContainerStyle={[layout.column, styles.middle]}
      >
        <Card style={styles.dialog}>
          <Heading>{title}</Heading>
          {children}
          <AppText>{body}</AppText>
          <Button label={confirmLabel} look={look} busy={busy} onPress={onConfirm} />
          <Button
            label={cancelLabel ?? t('common.cancel')}
            look="outlined"
            busy={busy}
            onPress={onCancel}
          />
        </Card>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { backgroundColor: colors.scrim },
  middle: { flexGrow: 1, justifyContent: 'center', maxWidth: 440, paddingVertical: 56 },
  dialog: { padding: 20, gap: 12 },
});
