import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { buildBackup } from '../services/backup/build';
import { pickBackupBytes, readBackup, restoreBackup } from '../services/backup/restore';
import { buildHistoryCsv } from '../services/history';
import { shareFile } from '../services/sharing';
import { useAction } from './useAction';
import { useSession } from './useSession';

// An action whose work reports how far along it is. `progress` is null between reports and runs.
function useLongAction(work, onDone) {
  const [progress, setProgress] = useState(null);
  const action = useAction(
    (app, options) =>
      work(app, { ...options, onProgress: setProgress }).finally(() => setProgress(null)),
    onDone,
  );
  return { ...action, progress };
}

function useExport(build) {
  const { behindSystemSheet } = useSession();
  const navigation = useNavigation();
  return useLongAction(async (app, options) => {
    const file = await build(app, options);
    // Parent mode can lock while a long export is being built, and then nobody gets the file.
    if (!navigation.isFocused()) return null;
    await behindSystemSheet(() => shareFile(app, file));
    return file.name;
  });
}

export const useBackupExport = () => useExport(buildBackup);

export const useHistoryExport = () => useExport(buildHistoryCsv);

export function useRestore() {
  const { behindSystemSheet } = useSession();
  const pick = useLongAction(async (app, options) => {
    const bytes = await behindSystemSheet(() => pickBackupBytes(app));
    return bytes && readBackup(bytes, options);
  });
  return { pick, replace: useLongAction(restoreBackup, pick.reset) };
}
