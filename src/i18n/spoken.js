// Labels for screen readers, which skip punctuation and say homophones alike.
import { BLANK } from '../domain/sentence';
import { i18n } from '.';

const MARK_NAMES = {
  ',': 'comma',
  ';': 'semicolon',
  ':': 'colon',
  '.': 'period',
  '?': 'questionMark',
  '!': 'exclamationPoint',
  '—': 'dash',
  '(': 'openParenthesis',
  ')': 'closeParenthesis',
  '“': 'openQuote',
  '”': 'closeQuote',
};
const MARKS = Object.keys(MARK_NAMES).join('');
const TOKEN = new RegExp(`[${MARKS}]|[^${MARKS}\\s-]+`, 'g');
const MARK_IN_PROMPT = /[,;:](?!\d)|[—()“”]/g;

const PUNCTUATION_SKILLS = ['commas', 'run-ons'];
const SPELLING_SKILLS = ['confused-words', 'apostrophes'];

const say = (key, values) => i18n.t(`spoken.${key}`, values);
const isMark = (token) => MARKS.includes(token);
const wordsOf = (text) => text.match(TOKEN).filter((token) => !isMark(token));
const lettersOf = (word) => word.toLowerCase().replaceAll('’', '');
const soundOf = (choice) => wordsOf(choice).map(lettersOf).join(' ');

const spelledOut = (word) =>
  [...word.toUpperCase()].map((letter) => (letter === '’' ? say('apostrophe') : letter)).join(' ');

function describeWord(word, question) {
  const rivals = question.choices.map(wordsOf).filter((words) => !words.includes(word));
  const twins = rivals.flat().filter((other) => lettersOf(other) === lettersOf(word));
  const isSpellingTested = SPELLING_SKILLS.includes(question.skill) && rivals.length > 0;
  if (isSpellingTested || twins.some((twin) => twin.toLowerCase() !== word.toLowerCase())) {
    return say('spelled', { word, letters: spelledOut(word) });
  }
  if (twins.length === 0 || PUNCTUATION_SKILLS.includes(question.skill)) return null;
  return say(word === word.toLowerCase() ? 'lowercase' : 'capital', { word });
}

function describeMark(mark, tokensBefore, tokensAfter) {
  const name = say(MARK_NAMES[mark]);
  const word = tokensBefore.findLast((token) => !isMark(token));
  return word
    ? say('markAfter', { name, word })
    : say('markBefore', { name, word: tokensAfter.find((token) => !isMark(token)) });
}

/** The choice, followed by whatever sets it apart on the page but not to the ear. */
export function spokenChoice(question, choice) {
  const { skill, choices } = question;
  const areMarksTested = PUNCTUATION_SKILLS.includes(skill);
  const someSoundAlike = new Set(choices.map(soundOf)).size < choices.length;
  if (!areMarksTested && !someSoundAlike && !SPELLING_SKILLS.includes(skill)) return choice;

  const tokens = choice.match(TOKEN);
  const details = tokens.map((token, index) =>
    isMark(token)
      ? areMarksTested && describeMark(token, tokens.slice(0, index), tokens.slice(index))
      : describeWord(token, question),
  );
  if (areMarksTested && !tokens.some(isMark) && choices.some((c) => c.match(TOKEN).some(isMark))) {
    details.push(say('noPunctuation'));
  }
  const detail = details.filter(Boolean).join(', ');
  return detail ? say('choice', { choice, detail }) : choice;
}

/** A prompt or finished sentence, with its blank named, and its marks too where they decide the answer. */
export function spokenSentence({ skill }, sentence) {
  const namesMarks = PUNCTUATION_SKILLS.includes(skill) || skill === 'capitalization';
  return sentence
    .replace(BLANK, say('blank'))
    .replace(MARK_IN_PROMPT, (mark) => (namesMarks ? ` ${say(MARK_NAMES[mark])}, ` : mark))
    .replace(/\s+/g, ' ')
    .trim();
}
