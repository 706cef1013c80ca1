/** A name that every file system takes: plain letters, digits and hyphens, whatever a part held. */
export function exportFileName(parts, extension) {
  const words = ['commaback', ...parts]
    .join(' ')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase()
    .match(/[a-z0-9]+/g);
  return `${words.join('-')}.${extension}`;
}
