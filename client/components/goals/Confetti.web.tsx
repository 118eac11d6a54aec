import { lazy, Suspense, type ComponentType, type ReactElement } from 'react';

// Reanimated is a fifth of the browser app, and nothing else there uses it. Offline, the
// celebration does without.
const Burst = lazy<ComponentType>(() =>
  import('./ConfettiBurst').then(
    ({ ConfettiBurst }) => ({ default: ConfettiBurst }),
    () => ({ default: () => null }),
  ),
);

export function Confetti(): ReactElement {
  return (
    <Suspense>
      <Burst />
    </Suspense>
  );
}
