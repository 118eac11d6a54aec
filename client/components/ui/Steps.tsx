import type { ReactElement } from 'react';

import { Row, Stack } from './layout';
import { Text } from './Text';

export function Steps({ steps }: { steps: readonly string[] }): ReactElement {
  return (
    <Stack gap="sm">
      {steps.map((step, index) => (
        <Row key={step} top accessible>
          <Text
            variant="label"
            color="accentText"
            style={{ flexShrink: 0 }}
          >{`${index + 1}.`}</Text>
          <Text variant="small">{step}</Text>
        </Row>
      ))}
    </Stack>
  );
}
