import { beginRound, drawShowing, recordAnswer } from '../src/services/round';

/**
 * Plays a round through the real services and gives its outcomes. `app` needs a manual clock.
 * It stops at the daily goal's tick, or after `answers` answers where that is given.
 */
export async function playRound(app, profileId, { knows = () => true, answers, skillId } = {}) {
  const round = await beginRound(app, { profileId, skillId });
  const outcomes = [];
  const askedIds = [];
  while (outcomes.length !== answers) {
    const { showing, status } = await drawShowing(app, round, askedIds);
    if (!showing || (answers === undefined && status.goalMet)) break;

    const { id, correctIndex } = showing.question;
    const wrongIndex = showing.choiceOrder.find((index) => index !== correctIndex);
    const chosenIndex = knows(showing, outcomes.length) ? correctIndex : wrongIndex;
    const msTaken = Math.round(6000 + app.random() * 20_000);
    app.clock.advance(msTaken);
    outcomes.push(await recordAnswer(app, showing, { chosenIndex, msTaken }));
    askedIds.push(id);
  }
  return outcomes;
}
