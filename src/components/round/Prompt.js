import { StyleSheet, Text, View } from 'react-native';
import { BLANK, finishedSentence, hasBlank } from '../../domain/sentence';
import { spokenSentence } from '../../i18n/spoken';
import { colors } from '../../styles/colors';
import { layout } from '../../styles/layout';
import { AppText, Heading } from '../AppText';
import { FinishedSentence } from '../FinishedSentence';

// Underscores join into a line on every platform, and wrap as one word.
const BLANK_LINE = '________';

export function Prompt({ question, isAnswered }) {
  const isFilled = isAnswered && hasBlank(question);
  const [before, after] = question.prompt.split(BLANK);
  const spoken = spokenSentence(question, isFilled ? finishedSentence(question) : question.prompt);
  return (
    <View style={[layout.stack, styles.prompt]}>
      {question.instruction && <AppText color="muted">{question.instruction}</AppText>}
      <Heading level={1} variant="prompt" testID="prompt" aria-label={spoken}>
        {isFilled ? (
          <FinishedSentence question={question} />
        ) : (
          <>
            {before}
            {hasBlank(question) && <Text style={styles.blank}>{BLANK_LINE}</Text>}
            {after}
          </>
        )}
      </Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { paddingBottom: 8 },
  blank: { color: colors.primary, letterSpacing: -1 },
});
