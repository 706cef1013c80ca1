import fc from 'fast-check';

// One fixed seed, so a failing property fails the same way everywhere.
fc.configureGlobal({ seed: 827 });
