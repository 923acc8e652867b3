import type {ComponentProps, ReactElement} from 'react';
import {Text} from 'components/Text';

const MAX_FONT_SCALE_IN_FIXED_ROW = 1.3;
/** The largest scale at which wrapped text fits the height of a chip or a card. */
export const MAX_WRAPPED_FONT_SCALE = 1.1;

/** Text for a row of fixed height: it shrinks to fit its lines, and never grows the row. */
export function FittedText(props: ComponentProps<typeof Text>): ReactElement {
  return (
    <Text
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={MAX_FONT_SCALE_IN_FIXED_ROW}
      {...props}
    />
  );
}
