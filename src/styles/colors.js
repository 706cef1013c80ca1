export const colors = {
  primary: '#7B22C4',
  deep: '#4A1080',
  tint: '#F0E4FB',
  page: '#FBF8FF',
  surface: '#FFFFFF',
  ink: '#241B2F',
  muted: '#62586E',
  // Readable on purple only.
  gold: '#FFC933',
  streak: '#A84F00',
  right: '#0F7030',
  rightTint: '#E3F6E8',
  wrong: '#B3261E',
  wrongTint: '#FDEBEA',
  // Primary and ink, see-through.
  outline: '#7B22C433',
  scrim: '#241B2F99',
  clear: 'transparent',
};

export const avatarColors = {
  violet: colors.primary,
  green: colors.right,
  amber: colors.streak,
  red: colors.wrong,
  plum: colors.deep,
  slate: colors.muted,
};
