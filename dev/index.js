import { registerRootComponent } from 'expo';
import App from '../App';
import { clock } from '../src/device/clock';
import { crypto } from '../src/device/crypto';
import { databaseNamed } from '../src/device/database';
import { haptics } from '../src/device/haptics';
import { isCalendarDate } from '../src/domain/dates';
import { startApp } from '../src/services/startup';
import { clockStartingOn } from './clocks';
import { files, secretsUnder } from './standIns';

const query = new URLSearchParams(location.search);
const isDemo = query.get('demo') === '1';
const date = query.get('date');
const name = isDemo ? 'commaback-demo' : 'commaback';

function say(message) {
  const root = document.getElementById('root');
  root.replaceChildren(Object.assign(document.createElement('p'), { textContent: message }));
  root.firstChild.style.cssText = 'margin: auto; padding: 24px; font: 18px sans-serif';
}

async function start() {
  const browserDevice = {
    database: databaseNamed(name),
    secrets: secretsUnder(name),
    files,
    haptics,
    crypto,
    clock: date ? clockStartingOn(date, clock) : clock,
    random: Math.random,
  };
  // Browser tests define this to watch, slow or break a service.
  const device = window.wrapDevice?.(browserDevice) ?? browserDevice;

  if (isDemo) {
    const { DEMO_PIN, seedDemoFamily } = require('./demoFamily');
    say(`Playing eight weeks of practice for the demo family. Their PIN is ${DEMO_PIN}.`);
    await seedDemoFamily(await startApp(device));
  }
  registerRootComponent(() => <App device={device} />);
}

if (date === null || isCalendarDate(date)) start();
else say('?date= takes a calendar date such as 2027-03-01.');
