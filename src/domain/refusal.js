/** An expected "no". `reason` names its message under "errors" in the locale file. */
export class Refusal extends Error {
  constructor(reason, details = {}) {
    super(reason);
    this.reason = reason;
    this.details = details;
  }
}
