import { Refusal } from '../domain/refusal';

export async function shareFile({ files }, file) {
  if (!(await files.canShare())) throw new Refusal('cannotShare');
  await files.clearLeftovers();
  await files.share(file);
}
