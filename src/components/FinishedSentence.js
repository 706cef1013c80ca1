import { StyleSheet, Text } from 'react-native';
import { sentenceRuns } from '../domain/sentence';
import { colors } from '../styles/colors';
import { fonts } from '../styles/fonts';

/** The sentence with its right answer in place and its clue highlighted. Goes inside an AppText. */
export function FinishedSentence({ question }) {
  return sentenceRuns(question).map(({ text, isAnswer, isClue }, index) => (
    <Text
      key={index}
      testID={isClue ? 'clue' : undefined}
      style={[isClue && styles.clue, isAnswer && styles.answer]}
    >
      {text}
    </Text>
  ));
}

const styles = StyleSheet.create({
  clue: { backgroundColor: colors.tint, color: colors.primary },
  answer: { color: colors.right, fontFamily: fonts.bold },
});
