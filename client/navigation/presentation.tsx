import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';
import type { ReactElement } from 'react';

export const pageOptions: NativeStackNavigationOptions = { headerShown: false };
export const modalOptions: NativeStackNavigationOptions = { presentation: 'modal' };

export function screenLayout({ children }: { children: ReactElement }): ReactElement {
  return children;
}
