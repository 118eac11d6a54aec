import { useIsFocused } from '@react-navigation/native';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { CSSProperties, ReactElement } from 'react';

// In a browser the stack takes a covered screen out of the layout, so that its list loses its place
// and all of it is laid out again on return. It leaves the screen under a transparent one alone.
export const pageOptions: NativeStackNavigationOptions = {
  headerShown: false,
  presentation: 'transparentModal',
};
export const modalOptions = pageOptions;

const shown: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  contain: 'strict',
};
/** Out of sight and out of reach of keyboards and screen readers, with its layout kept. */
const covered: CSSProperties = { ...shown, contentVisibility: 'hidden' };

function HiddenWhenCovered({ children }: { children: ReactElement }): ReactElement {
  return <div style={useIsFocused() ? shown : covered}>{children}</div>;
}

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return <HiddenWhenCovered>{children}</HiddenWhenCovered>;
}
