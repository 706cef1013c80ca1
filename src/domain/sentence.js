export const BLANK = '___';

export const hasBlank = (question) => question.prompt.includes(BLANK);

/** The sentence as it reads with one choice: the filled prompt, or the choice itself. */
export function sentenceWith(question, choiceIndex) {
  const choice = question.choices[choiceIndex];
  return hasBlank(question) ? question.prompt.replace(BLANK, () => choice) : choice;
}

export const finishedSentence = (question) => sentenceWith(question, question.correctIndex);

/** The finished sentence cut into runs, each marked as part of the answer, the clue, or neither. */
export function sentenceRuns(question) {
  const sentence = finishedSentence(question);
  const spanAt = (start, text) => (start < 0 ? [0, 0] : [start, start + text.length]);
  const answer = spanAt(question.prompt.indexOf(BLANK), question.choices[question.correctIndex]);
  const clue = spanAt(sentence.indexOf(question.clue), question.clue);
  const cuts = [...new Set([0, ...answer, ...clue, sentence.length])].sort((a, b) => a - b);
  const covers = ([start, end], position) => position >= start && position < end;

  return cuts.slice(0, -1).map((start, index) => ({
    text: sentence.slice(start, cuts[index + 1]),
    isAnswer: covers(answer, start),
    isClue: covers(clue, start),
  }));
}
