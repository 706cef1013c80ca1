import { activeMs, startWatch, switchWatch } from '../domain/activeTime';
import { addToTally, emptyTally } from '../domain/tally';
import { beginRound, drawShowing, loadDayStatus, recordAnswer } from '../services/round';
import { DOUBLE_TAP_MS } from './doubleTap';
import { createSignal } from './signal';

const NOTICEABLE_WAIT_MS = 250;

/** One round as a series of steps. Each runs alone, and shows only after its service has finished. */
export function createRoundFlow(app, options) {
  const changed = createSignal();
  const askedIds = [];
  let state = {};
  let isInForeground = true;
  let round, watch, runningStep, settleTimer;

  function publish(changes) {
    state = { ...state, ...changes };
    changed.emit();
  }

  // New buttons appear where the finger just was, so they wait out a double tap.
  function publishAndSettle(changes) {
    publish({ ...changes, failure: null, isWaiting: false, isSettling: true });
    clearTimeout(settleTimer);
    settleTimer = setTimeout(() => publish({ isSettling: false }), DOUBLE_TAP_MS);
  }

  function attempt(kind, step) {
    if (runningStep) return;
    const waitTimer = setTimeout(() => publish({ isWaiting: true }), NOTICEABLE_WAIT_MS);
    const fail = (error) =>
      publish({ isWaiting: false, failure: { error, kind, retry: () => attempt(kind, step) } });
    runningStep = step()
      .then(publishAndSettle, fail)
      .finally(() => {
        clearTimeout(waitTimer);
        runningStep = null;
      });
  }

  async function draw() {
    round ??= await beginRound(app, options);
    const { showing, status } = await drawShowing(app, round, askedIds);
    const { ms } = app.clock.now();
    watch = switchWatch(startWatch(ms), isInForeground, ms);
    return {
      showing,
      status,
      outcome: null,
      tally: state.tally ?? emptyTally(round.xpBefore),
      opensPhase: showing?.phase !== state.showing?.phase,
    };
  }

  async function save(response) {
    const outcome = await recordAnswer(app, state.showing, response);
    askedIds.push(state.showing.question.id);
    if (!outcome) return draw();
    return { outcome, status: outcome.status, tally: addToTally(state.tally, outcome) };
  }

  return {
    subscribe: changed.subscribe,
    getState: () => state,
    advance: () => attempt('load', draw),

    choose(chosenIndex) {
      const msTaken = activeMs(watch, app.clock.now().ms);
      if (!state.outcome) attempt('save', () => save({ chosenIndex, msTaken }));
    },

    /** The tally, once any answer that is still saving has landed. Null if that save fails. */
    async finish() {
      const knownFailure = state.failure;
      await runningStep;
      return state.failure && state.failure !== knownFailure ? null : state.tally;
    },

    setInForeground(isIn) {
      isInForeground = isIn;
      watch &&= switchWatch(watch, isInForeground, app.clock.now().ms);
    },

    async followDate() {
      if (state.showing === null) return attempt('load', draw);
      // The question on screen stays. If this fails, the next step brings a fresh status anyway.
      return loadDayStatus(app, options.profileId).then(
        (status) => publish({ status }),
        () => {},
      );
    },
  };
}
