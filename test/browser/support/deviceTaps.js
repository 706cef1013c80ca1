/**
 * Runs in the page before the app. It leaves the real services in place, and lets a test read the
 * database and slow or break it through `sessionStorage.faults`, which outlasts a reload.
 */
export function tapDevice() {
  const faults = () => JSON.parse(sessionStorage.faults ?? '{}');
  window.buzzes = [];
  window.setHidden = (isHidden) => {
    const value = isHidden ? 'hidden' : 'visible';
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };

  function tapConnection(connection) {
    window.connection = connection;
    const tapped = (method) => async (sql, params) => {
      const { failSql, commitDelayMs } = faults();
      if (failSql && sql.includes(failSql)) throw new Error('disk I/O error');
      if (commitDelayMs && sql === 'COMMIT')
        await new Promise((resolve) => setTimeout(resolve, commitDelayMs));
      if (sql === 'COMMIT') window.commits = (window.commits ?? 0) + 1;
      return connection[method](sql, params);
    };
    return {
      execAsync: tapped('execAsync'),
      runAsync: tapped('runAsync'),
      getAllAsync: tapped('getAllAsync'),
      closeAsync: () => connection.closeAsync(),
    };
  }

  const unless =
    (fault, call) =>
    async (...args) => {
      if (faults()[fault]) throw new Error(fault);
      return call(...args);
    };

  window.wrapDevice = (device) => ({
    ...device,
    database: { open: unless('failOpen', async () => tapConnection(await device.database.open())) },
    secrets: {
      read: unless('failSecrets', device.secrets.read),
      write: unless('failSecrets', (key, value) => {
        if (faults().leaveOnSecretWrite) [true, false].forEach(window.setHidden);
        return device.secrets.write(key, value);
      }),
    },
    haptics: { verdict: async (correct) => window.buzzes.push(correct) },
  });
}
