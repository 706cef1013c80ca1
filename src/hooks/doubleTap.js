// A second tap within this time is taken as part of the first.
export const DOUBLE_TAP_MS = 300;
