const { CodeGenerator, withAppDelegate } = require('expo/config-plugins');

// Marking the folder covers the database and its journals, whenever they are created.
const EXCLUDE_DATABASE_FOLDER = `    do {
      var databaseFolder = try FileManager.default
        .url(for: .documentDirectory, in: .userDomainMask, appropriateFor: nil, create: true)
        .appendingPathComponent("SQLite", isDirectory: true)
      try FileManager.default.createDirectory(at: databaseFolder, withIntermediateDirectories: true)
      var backupRule = URLResourceValues()
      backupRule.isExcludedFromBackup = true
      try databaseFolder.setResourceValues(backupRule)
    } catch {
      NSLog("Could not exclude the database from backups: %@", error.localizedDescription)
    }`;

/** expo-sqlite keeps its files in Documents/SQLite, which iOS backs up unless told not to. */
module.exports = function withNoICloudBackup(config) {
  return withAppDelegate(config, (mod) => {
    // Throws if the anchor, the first line run at launch, is missing.
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: EXCLUDE_DATABASE_FOLDER,
      anchor: /let delegate = ReactNativeDelegate\(\)/,
      offset: 0,
      tag: 'no-icloud-backup',
      comment: '//',
    }).contents;
    return mod;
  });
};
