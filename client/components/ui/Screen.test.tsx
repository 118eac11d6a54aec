import { render, screen } from '@testing-library/react-native';
import { SafeAreaInsetsContext } from 'react-native-safe-area-context';

import { Screen } from './Screen';

it.each([
  ['page', 48],
  ['tab', 0],
])(
  'keeps the list of a %s clear of the home bar, unless the tab bar does',
  (kind, paddingBottom) => {
    render(
      <SafeAreaInsetsContext value={{ top: 24, bottom: 48, left: 0, right: 0 }}>
        <Screen kind={kind} isList />
      </SafeAreaInsetsContext>,
    );
    expect(screen.root).toHaveStyle({ paddingTop: 24, paddingBottom });
  },
);
