import { Refusal } from '../domain/refusal';

// Earlier exports stay until the next launch, since their receivers may still be reading them.
export async function shareFile({ files }, file) {
  if (!(await files.canShare())) throw new Refusal('cannotShare');
  await files.share(file);
}
