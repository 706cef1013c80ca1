/** The questions with the look-ups that the rules need. `skills` is in teaching order. */
export function indexBank(skills, questions) {
  return {
    skills,
    questions,
    byId: new Map(questions.map((question) => [question.id, question])),
    bySkill: new Map(skills.map(({ id }) => [id, questions.filter(({ skill }) => skill === id)])),
  };
}

// A stored card can outlive its question. Rounds and rings pass over it.
export const cardsInBank = (cards, bank) => cards.filter((card) => bank.byId.has(card.questionId));

export const skillOfCard = (card, bank) => bank.byId.get(card.questionId)?.skill;
