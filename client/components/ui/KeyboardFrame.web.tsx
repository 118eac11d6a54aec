import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import type { KeyboardFrameProps } from './KeyboardFrame';

export { Fragment as KeyboardProvider } from 'react';

/** A browser moves the focused field above its keyboard by itself. */
export function KeyboardFrame({ footer, children }: KeyboardFrameProps): ReactElement {
  return (
    <>
      <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>
      {footer}
    </>
  );
}
