// What app.json has no field for in Android's manifest.
const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

const PUSH_SERVICE = 'expo.modules.notifications.service.ExpoFirebaseMessagingService';
const STORAGE_WRITE = 'android.permission.WRITE_EXTERNAL_STORAGE';

/** @type {import('expo/config-plugins').ConfigPlugin} */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const { manifest } = mod.modResults;
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);

    // Android 8 and older allow it unless told. A debug build's own manifest turns it back on.
    application.$['android:usesCleartextTraffic'] = 'false';

    application.service = [
      ...(application.service ?? []).filter(({ $ }) => $['android:name'] !== PUSH_SERVICE),
      { $: { 'android:name': PUSH_SERVICE, 'tools:node': 'remove' } },
    ];

    // Only the camera needs it, and only below Android 10.
    for (const { $ } of manifest['uses-permission'] ?? []) {
      if ($['android:name'] === STORAGE_WRITE) Object.assign($, { 'android:maxSdkVersion': '28' });
    }

    // Otherwise the camera permission would hide the app from devices that have no camera.
    manifest['uses-feature'] = ['camera', 'camera.autofocus'].map((name) => ({
      $: { 'android:name': `android.hardware.${name}`, 'android:required': 'false' },
    }));
    return mod;
  });
