// Stored by name, so the palette can change without touching anyone's data.
export const AVATAR_COLORS = ['violet', 'green', 'amber', 'red', 'plum', 'slate'];

export const unusedAvatarColor = (profiles) =>
  AVATAR_COLORS.find((color) => !profiles.some(({ avatarColor }) => avatarColor === color)) ??
  AVATAR_COLORS[0];
