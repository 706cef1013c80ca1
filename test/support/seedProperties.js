import { configureGlobal } from 'fast-check';

// One fixed seed, so a failing property fails the same way everywhere.
configureGlobal({ seed: 827 });
