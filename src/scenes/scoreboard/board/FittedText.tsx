import type {ComponentProps, ReactElement} from 'react';
import {Text} from 'components/Text';

const MAX_FONT_SCALE_IN_FIXED_ROW = 1.3;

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
