import { registerRootComponent } from 'expo';
import App from './App';
import { clock } from './src/device/clock';
import { crypto } from './src/device/crypto';
import { databaseNamed } from './src/device/database';
import { files } from './src/device/files';
import { haptics } from './src/device/haptics';
import { secrets } from './src/device/secrets';

const device = {
  database: databaseNamed('commaback'),
  secrets,
  files,
  haptics,
  crypto,
  clock,
  random: Math.random,
};

registerRootComponent(() => <App device={device} />);
