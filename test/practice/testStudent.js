import { playRound } from '../../dev/simulatedStudent';
import { bank } from '../../src/content/bank';
import { editProfile } from '../../src/services/profiles';
import { loadProgress } from '../../src/services/progress';
import { beginRound, drawShowing, loadDayStatus, recordAnswer } from '../../src/services/round';
import { TABLES } from '../../src/storage/tables';
import { day } from '../rules/samples';
import { addStudent, startTestApp } from '../support/testApp';

export const never = () => false;

export const choiceFor = ({ correctIndex, choices }, isRight) =>
  isRight ? correctIndex : (correctIndex + 1) % choices.length;

export const idsOf = (outcomes) => outcomes.map(({ answer }) => answer.questionId);

export const phasesOf = (outcomes) => outcomes.map(({ answer }) => answer.phase);

/** A student on the real services, with `cards` already stored. Pass `app` to add a sibling. */
export async function startStudent({ app: sharedApp, cards = [], ...form } = {}) {
  const app = sharedApp ?? (await startTestApp());
  const id = await addStudent(app, form);
  const ownCards = cards.map((card) => ({ ...card, profileId: id }));
  await app.repository.cards.insertAll(
    ownCards.map((card) => TABLES.cards.columns.map((column) => card[column])),
  );

  const student = {
    app,
    id,
    goToDay: (count) => app.clock.set(day(count)),
    play: (options) => playRound(app, id, options),
    status: () => loadDayStatus(app, id),
    progress: () => loadProgress(app, id),
    edit: (changes) => editProfile(app, { ...student.storedProfile(), ...changes }),
    storedProfile: () => app.database.query('SELECT * FROM Profile WHERE id = ?', [id])[0],
    stored: (table) =>
      app.database.query(`SELECT * FROM ${table} WHERE profileId = ? ORDER BY rowid`, [id]),

    /** One round on each of these days. The clock stays on the last. */
    async playDays(days, options) {
      const outcomes = [];
      for (const count of days) {
        student.goToDay(count);
        outcomes.push(...(await student.play(options)));
      }
      return outcomes;
    },

    /** What a round started now would open with. */
    async firstShowing(skillId) {
      return (await drawShowing(app, await beginRound(app, { profileId: id, skillId }))).showing;
    },

    respond: (showing, { isRight = true, msTaken = 5000 } = {}) =>
      recordAnswer(app, showing, { chosenIndex: choiceFor(showing.question, isRight), msTaken }),

    /** Answers these very questions, whatever a round would have drawn. */
    async answer(questionIds, response) {
      const outcomes = [];
      for (const questionId of questionIds) {
        const seen = await app.repository.cards.list(id);
        const card = seen.find((each) => each.questionId === questionId);
        const question = bank.byId.get(questionId);
        app.clock.advance(1000);
        outcomes.push(
          await student.respond({ profileId: id, question, card, phase: 'bonus' }, response),
        );
      }
      return outcomes;
    },

    miss: (questionIds) => student.answer(questionIds, { isRight: false }),
  };
  return student;
}
