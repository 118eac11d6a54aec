// Metro bundles everything that a library's index names. These files are replaced by empty ones,
// in the app and under Jest's phone presets. eslint.config.js lists what is left to import.
const BUILD = '(src|lib/\\w+)';

const EVERYWHERE = [
  // Paper's 1.3 MB icon font.
  '@expo/vector-icons/(build/)?MaterialCommunityIcons',
  'zod/v4/(locales/index|core/(compile|serialize)|classic/(deserialize|from-json-schema))\\.',
  'react-native-chart-kit/dist/v2/react-native/charts/(bar|contribution|pie|progress)/',
  `react-native-keyboard-controller/${BUILD}/components/Keyboard(AvoidingView|ChatScrollView|Toolbar)/`,
  `react-native-reanimated/${BUILD}/(screenTransition/|animation/(decay|spring)/|component/PerformanceMonitor)`,
  `react-native-reanimated/${BUILD}/layoutReanimation/default(Animations|Transitions)/`,
  `react-native-svg/${BUILD}/(elements/filters/|xml\\.)`,
];

const ON_PHONES = [`react-native-reanimated/${BUILD}/layoutReanimation/web/`];

// Called only under `__DEV__`.
const IN_RELEASES = ['@expo/devtools/', 'react-native-reanimated/scripts/'];

/** @param {string[]} patterns */
const anyOf = (patterns) => new RegExp(`/node_modules/(${patterns.join('|')})`);
const [everywhere, onPhones, inReleases] = [
  anyOf(EVERYWHERE),
  anyOf(ON_PHONES),
  anyOf(IN_RELEASES),
];

/**
 * @param {string} file
 * @param {{ platform: string | null, dev: boolean }} bundle
 */
exports.isUnused = (file, { platform, dev }) => {
  const path = file.replaceAll('\\', '/');
  return (
    everywhere.test(path) ||
    (platform !== 'web' && onPhones.test(path)) ||
    (!dev && inReleases.test(path))
  );
};
