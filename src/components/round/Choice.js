import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { hasBlank } from '../../domain/sentence';
import { spokenChoice } from '../../i18n/spoken';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText } from '../AppText';
import { FinishedSentence } from '../FinishedSentence';
import { Tappable } from '../Tappable';

export const VERDICT_ICONS = { right: CircleCheck, wrong: CircleX };

/** `verdict` is set once the answer is locked: right on the key, wrong on a mistaken pick. */
export function Choice({ question, index, verdict, disabled, onChoose }) {
  const { t } = useTranslation();
  const text = question.choices[index];
  const spoken = spokenChoice(question, text);
  const Icon = VERDICT_ICONS[verdict];
  return (
    <Tappable
      testID="choice"
      aria-label={verdict ? t(`round.marked.${verdict}`, { choice: spoken }) : spoken}
      disabled={disabled}
      onPress={() => onChoose(index)}
      style={[layout.tightRow, styles.choice, styles[verdict]]}
    >
      <AppText variant="choice" style={layout.fill}>
        {verdict === 'right' && !hasBlank(question) ? (
          <FinishedSentence question={question} />
        ) : (
          text
        )}
      </AppText>
      <View style={styles.mark}>{Icon && <Icon size={22} color={colors[verdict]} />}</View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  choice: {
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.surface,
    paddingLeft: 14,
    paddingRight: 10,
    paddingVertical: 11,
  },
  right: { borderColor: colors.right, backgroundColor: colors.rightTint },
  wrong: { borderColor: colors.wrong, backgroundColor: colors.wrongTint },
  // Always there, so the text doesn't rewrap when a mark appears.
  mark: { width: 22 },
});
