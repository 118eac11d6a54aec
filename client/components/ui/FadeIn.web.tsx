// A browser has no native driver, so a fade would compete with the screen's own first render.
export { View as FadeIn } from 'react-native';
