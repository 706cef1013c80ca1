// A worker thread starts without jiti, which the app's modules need in Node.
const { parentPort, workerData } = require('node:worker_threads');
const { createJiti } = require('jiti');

createJiti(__filename)
  .import('./simulatedYear')
  .then(({ simulateYear }) => simulateYear(workerData))
  .then((figures) => parentPort.postMessage(figures));
