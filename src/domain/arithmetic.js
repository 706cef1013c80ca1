export const clamp = (value, lowest, highest) => Math.min(Math.max(value, lowest), highest);

export const sumOf = (rows, field) => rows.reduce((sum, row) => sum + row[field], 0);

/** Whole percent right, or null where nothing was answered. */
export const accuracyPercent = ({ correct, answered }) =>
  answered === 0 ? null : Math.round((100 * correct) / answered);
