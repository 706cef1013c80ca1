import Delete from 'lucide-react-native/icons/delete';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { PIN_LENGTH } from '../../domain/pinLock';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors } from '../../styles/colors';
import { PILL_RADIUS } from '../../styles/layout';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Spinner } from '../Loaded';

const DIGIT_ROWS = ['123', '456', '789'];

/** Collects a PIN and hands it over on the last digit. */
export function PinPad({ prompt, problem, busy, onSubmit }) {
  const { t } = useTranslation();
  const [digits, setDigits] = useState('');
  useAnnouncement(busy ? [] : [problem, prompt]);

  function press(digit) {
    const pin = digits + digit;
    setDigits(pin.length < PIN_LENGTH ? pin : '');
    if (pin.length === PIN_LENGTH) onSubmit(pin);
  }

  const keyFor = (digit) => (
    <Card key={digit} disabled={busy} onPress={() => press(digit)} style={styles.key}>
      <AppText variant="title" color="deep">
        {digit}
      </AppText>
    </Card>
  );

  return (
    <View style={styles.pad}>
      <AppText variant="choice" centered>
        {prompt}
      </AppText>
      <View
        accessible
        role="img"
        aria-label={t('pin.digitsEntered', { entered: digits.length, length: PIN_LENGTH })}
        style={styles.dots}
      >
        {Array.from({ length: PIN_LENGTH }, (_, place) => (
          <View
            key={place}
            style={[styles.dot, (busy || place < digits.length) && styles.filled]}
          />
        ))}
      </View>
      <View role="alert" style={styles.message}>
        {busy && <Spinner />}
        {problem && !busy && (
          <AppText variant="strong" color="wrong" centered>
            {problem}
          </AppText>
        )}
      </View>
      {DIGIT_ROWS.map((row) => (
        <View key={row} style={styles.keys}>
          {[...row].map(keyFor)}
        </View>
      ))}
      <View style={styles.keys}>
        <View style={styles.key} />
        {keyFor('0')}
        <IconButton
          label={t('pin.erase')}
          icon={Delete}
          onPress={() => setDigits(digits.slice(0, -1))}
          style={styles.key}
        />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  pad: {
    flexGrow: 1,
    justifyContent: 'center',
    alignSelf: 'center',
    width: '100%',
    maxWidth: 320,
    gap: 8,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 16, paddingTop: 6 },
  dot: {
    width: 18,
    height: 18,
    borderRadius: PILL_RADIUS,
    borderWidth: 2,
    borderColor: colors.primary,
  },
  filled: { backgroundColor: colors.primary },
  message: { minHeight: 26, justifyContent: 'center' },
  keys: { flexDirection: 'row', justifyContent: 'space-between' },
  key: { width: '31%', minHeight: 52, alignItems: 'center', padding: 0 },
});
