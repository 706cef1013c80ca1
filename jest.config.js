module.exports = {
  roots: ['<rootDir>/test'],
  testMatch: ['**/*.test.js'],
  transformIgnorePatterns: ['/node_modules/(?!@noble|cmu-pronouncing-dictionary)'],
  testTimeout: 120_000,
};
