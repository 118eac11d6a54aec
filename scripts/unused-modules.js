// Metro bundles everything that a library's index names. These files are replaced by empty ones,
// in the app and under Jest's phone presets. ESLint refuses an import that would need one.
const BUILD = '(src|lib/\\w+)';

const EVERYWHERE = [
  // Paper's 1.3 MB icon font.
  '@expo/vector-icons/(build/)?MaterialCommunityIcons',
  'zod/v4/(locales/index|core/(compile|serialize)|classic/(deserialize|from-json-schema))\\.',
  'react-native-chart-kit/dist/v2/react-native/charts/(bar|contribution|pie|progress)/',
  `react-native-keyboard-controller/${BUILD}/components/Keyboard(AvoidingView|ChatScrollView|Toolbar)/`,
  `react-native-reanimated/${BUILD}/(screenTransition/|animation/decay/|component/PerformanceMonitor)`,
  `react-native-reanimated/${BUILD}/layoutReanimation/default(Animations|Transitions)/`,
];

const ON_PHONES = [`react-native-reanimated/${BUILD}/layoutReanimation/web/`];

/** @param {string[]} patterns */
const anyOf = (patterns) => new RegExp(`/node_modules/(${patterns.join('|')})`);
const inBrowser = anyOf(EVERYWHERE);
const onPhone = anyOf([...EVERYWHERE, ...ON_PHONES]);

/**
 * @param {string} path
 * @param {string | null} platform
 */
exports.isUnused = (path, platform) =>
  (platform === 'web' ? inBrowser : onPhone).test(path.replaceAll('\\', '/'));
