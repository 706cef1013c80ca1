import { StyleSheet, View } from 'react-native';
import { colors } from '../styles/colors';
import { layout } from '../styles/layout';
import { AppText } from './AppText';
import { Field } from './Field';
import { Tappable } from './Tappable';

/** A choice of one among `options`, each shown as `nameOf(option)`. */
export function OptionGroup({ label, hint, options, nameOf, value, onChange }) {
  return (
    <Field label={label} hint={hint}>
      <View role="radiogroup" aria-label={label} style={layout.wrap}>
        {options.map((option) => (
          <Tappable
            key={option}
            role="radio"
            aria-checked={option === value}
            onPress={() => onChange(option)}
            style={[styles.option, option === value && styles.chosen]}
          >
            <AppText color={option === value ? 'surface' : 'ink'} centered>
              {nameOf(option)}
            </AppText>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  option: {
    borderRadius: 14,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    paddingHorizontal: 11,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primary },
});
