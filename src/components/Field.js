import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { colors } from '../styles/colors';
import { layout, TOUCH_SIZE } from '../styles/layout';
import { type } from '../styles/type';
import { AppText, Hint } from './AppText';

export function Field({ label, hint, problem, children }) {
  const { t } = useTranslation();
  const message = problem ? t(`errors.${problem.reason}`, problem.details) : null;
  useAnnouncement([message]);
  return (
    <View style={layout.stack}>
      <AppText variant="strong">{label}</AppText>
      {children}
      {message && (
        <AppText role="alert" variant="small" color="wrong">
          {message}
        </AppText>
      )}
      {hint && !message && <Hint>{hint}</Hint>}
    </View>
  );
}

export function TextField({ label, hint, problem, ...props }) {
  return (
    <Field label={label} hint={hint} problem={problem}>
      <TextInput
        aria-label={label}
        autoComplete="off"
        enterKeyHint="done"
        style={[type.choice, styles.input, problem && styles.faulty]}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    minHeight: TOUCH_SIZE,
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.muted,
    backgroundColor: colors.surface,
    color: colors.ink,
    paddingHorizontal: 14,
    paddingVertical: 10,
  },
  faulty: { borderColor: colors.wrong },
});
