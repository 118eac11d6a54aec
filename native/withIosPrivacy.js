// Plugins act in the reverse of their order in app.json, so this one must come before the libraries'.
const { withAppDelegate, withEntitlementsPlist } = require('expo/config-plugins');

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;

// Documents holds the database and the photos. A folder's flag covers all that is inside it.
const KEEP_OUT_OF_BACKUPS = `\
    var documents = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
    var notBackedUp = URLResourceValues()
    notBackedUp.isExcludedFromBackup = true
    try? documents.setResourceValues(notBackedUp)

`;

/** @type {import('expo/config-plugins').ConfigPlugin} */
const withoutBackups = (config) =>
  withAppDelegate(config, (mod) => {
    const { contents } = mod.modResults;
    if (contents.includes(KEEP_OUT_OF_BACKUPS)) return mod;
    if (!LAUNCH.test(contents))
      throw new Error('AppDelegate.swift has no launch method to extend.');
    mod.modResults.contents = contents.replace(LAUNCH, `$&${KEEP_OUT_OF_BACKUPS}`);
    return mod;
  });

/**
 * expo-notifications adds the entitlement even for an app whose notifications are all local.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
const withoutPush = (config) =>
  withEntitlementsPlist(config, (mod) => {
    delete mod.modResults['aps-environment'];
    return mod;
  });

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) => withoutPush(withoutBackups(config));
