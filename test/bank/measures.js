import { finishedSentence } from '../../src/domain/sentence';

export const wordCount = (text) => text.trim().split(/\s+/).length;

export const idsWhere = (items, isFaulty) => items.filter(isFaulty).map(({ id }) => id);

export function tally(values) {
  const counts = new Map();
  for (const value of values) counts.set(value, (counts.get(value) ?? 0) + 1);
  return [...counts];
}

export const repeatedOver = (limit, values) => tally(values).filter(([, count]) => count > limit);

const soleExtreme = (pick) => (choice, choices) => {
  const extreme = pick(...choices.map(({ length }) => length));
  return (
    choice.length === extreme && choices.filter(({ length }) => length === extreme).length === 1
  );
};

const HABITS = {
  longest: soleExtreme(Math.max),
  shortest: soleExtreme(Math.min),
  whom: (choice) => /\bwhom/i.test(choice),
  semicolon: (choice) => choice.includes(';'),
  'no punctuation': (choice) => !/[,;:.—’()]/.test(choice),
};

/** How often a guessing habit wins, against chance, among the questions where it narrows the field. */
export function habitEdge(questions, fits) {
  const offers = questions
    .map(({ choices, correctIndex }) => ({
      picks: choices.map((choice, index) => fits(choice, choices, index)),
      correctIndex,
    }))
    .filter(({ picks }) => picks.includes(true) && picks.includes(false));
  const percent = (share) => (100 * offers.reduce((sum, o) => sum + share(o), 0)) / offers.length;
  return {
    offered: offers.length,
    wins: percent(({ picks, correctIndex }) => Number(picks[correctIndex])),
    chance: percent(({ picks }) => picks.filter(Boolean).length / picks.length),
  };
}

export const winningHabits = (questions) =>
  Object.entries(HABITS)
    .map(([habit, fits]) => ({ habit, ...habitEdge(questions, fits) }))
    .filter(({ offered, wins, chance }) => offered >= 20 && Math.abs(wins - chance) > 15);

const wordsOf = (question) =>
  finishedSentence(question)
    .toLowerCase()
    .match(/[\p{L}\d’]+/gu);

/** Pairs that share over half their trigrams, overused openings and repeated explanations. */
export function signsOfTemplates(questions) {
  const trigrams = questions.map((question) => {
    const words = wordsOf(question);
    return new Set(words.slice(2).map((_, start) => words.slice(start, start + 3).join(' ')));
  });
  const twins = [];
  trigrams.forEach((own, index) => {
    trigrams.slice(0, index).forEach((other, otherIndex) => {
      const shared = [...own].filter((trigram) => other.has(trigram)).length;
      if (shared > Math.min(own.size, other.size) / 2) {
        twins.push([questions[otherIndex].id, questions[index].id]);
      }
    });
  });
  const openings = questions.map((question) => wordsOf(question).slice(0, 3).join(' '));
  const explanations = questions.map(({ explanation }) => explanation);
  return [...twins, ...repeatedOver(4, openings), ...repeatedOver(1, explanations)];
}
