import { accuracyPercent, sumOf } from './arithmetic';
import { cardsInBank } from './bank';
import { addDays, weekOf } from './dates';
import { by } from './ordering';

const WEEKS_SHOWN = 8;
const MISSES_SHOWN = 10;

// Any practice at all shows as a minute, so a short round never reads as none.
const wholeMinutes = (ms) => Math.max(Math.round(ms / 60_000), Math.sign(ms));

/** The last eight weeks, oldest first. A week with no answers has null accuracy. */
export function weeklyFigures(dayLogs, today) {
  return Array.from({ length: WEEKS_SHOWN }, (_, index) => {
    const days = weekOf(addDays(today, -7 * (WEEKS_SHOWN - 1 - index)));
    const logs = dayLogs.filter(({ date }) => date >= days[0] && date <= days[6]);
    const answered = sumOf(logs, 'answered');
    return {
      monday: days[0],
      answered,
      accuracy: accuracyPercent({ answered, correct: sumOf(logs, 'correct') }),
      minutes: wholeMinutes(sumOf(logs, 'activeMs')),
    };
  });
}

/** Monday to Sunday of this week, each with whether its goal was met. */
export function goalDaysThisWeek(dayLogs, today) {
  const days = weekOf(today);
  const met = dayLogs.filter(({ date, goalMet }) => goalMet && date >= days[0]);
  return days.map((date) => ({
    date,
    isToday: date === today,
    goalMet: met.some((log) => log.date === date),
  }));
}

export const mostMissed = (cards, bank) =>
  cardsInBank(cards, bank)
    .filter((card) => card.timesMissed > 0)
    .sort(
      by(
        (card) => -card.timesMissed,
        (card) => card.box,
      ),
    )
    .slice(0, MISSES_SHOWN)
    .map(({ questionId, timesMissed }) => ({ question: bank.byId.get(questionId), timesMissed }));
