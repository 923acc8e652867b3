import type {ReactElement} from 'react';
import {Text} from 'components/Text';

export function Wordmark({
  variant,
}: {
  variant: 'title' | 'display';
}): ReactElement {
  return (
    <Text variant={variant}>
      Frame
      <Text variant={variant} color="alert">
        call
      </Text>
    </Text>
  );
}
