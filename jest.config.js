module.exports = {
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!@noble|cmu-pronouncing-dictionary)'],
  setupFiles: ['<rootDir>/test/support/seedProperties.js'],
  testTimeout: 120_000,
};
