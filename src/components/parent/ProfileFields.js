import Check from 'lucide-react-native/icons/check';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AVATAR_COLORS } from '../../domain/avatars';
import { DAILY_GOAL, UNCOUNTED_REVIEWS } from '../../domain/dailyGoal';
import { avatarColors, colors } from '../../styles/colors';
import { layout, PILL_RADIUS } from '../../styles/layout';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Field } from '../Field';
import { Tappable } from '../Tappable';

export function AvatarColorField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <Field label={t('profile.color')}>
      <View role="radiogroup" aria-label={t('profile.color')} style={styles.swatches}>
        {AVATAR_COLORS.map((color) => (
          <Tappable
            key={color}
            role="radio"
            aria-label={t(`profile.colors.${color}`)}
            aria-checked={color === value}
            onPress={() => onChange(color)}
          >
            <View style={[styles.swatch, { backgroundColor: avatarColors[color] }]}>
              {color === value && <Check size={22} strokeWidth={3} color={colors.surface} />}
            </View>
          </Tappable>
        ))}
      </View>
    </Field>
  );
}

export function DailyGoalField({ value, onChange }) {
  const { t } = useTranslation();
  const { lowest, highest, step } = DAILY_GOAL;
  const textFor = (count) => t('profile.dailyGoalValue', { count });

  function change(goal) {
    onChange(goal);
    AccessibilityInfo.announceForAccessibility(textFor(goal));
  }

  return (
    <Field
      label={t('profile.dailyGoal')}
      hint={t('profile.dailyGoalHint', { count: UNCOUNTED_REVIEWS })}
    >
      <View style={layout.row}>
        <IconButton
          label={t('profile.lowerGoal')}
          icon={Minus}
          disabled={value <= lowest}
          onPress={() => change(value - step)}
          style={styles.step}
        />
        <AppText aria-live="polite" variant="choice" centered style={layout.fill}>
          {textFor(value)}
        </AppText>
        <IconButton
          label={t('profile.raiseGoal')}
          icon={Plus}
          disabled={value >= highest}
          onPress={() => change(value + step)}
          style={styles.step}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  swatches: { flexDirection: 'row', flexWrap: 'wrap' },
  swatch: {
    width: 40,
    height: 40,
    borderRadius: PILL_RADIUS,
    alignItems: 'center',
    justifyContent: 'center',
  },
  step: { backgroundColor: colors.tint },
});
