import {useWindowDimensions, type ViewStyle} from 'react-native';
import {
  useSafeAreaInsets,
  type EdgeInsets,
} from 'react-native-safe-area-context';
import {sizes, spacing} from 'theme';

export const ROW_HEIGHTS = {
  header: sizes.control,
  figures: 68,
  break: 68,
  status: sizes.touchTarget,
  fouls: 48,
  actions: 56,
};
const COMPACT_ROW_HEIGHTS = {...ROW_HEIGHTS, figures: 58, actions: 48};

/** The red's diameter as a multiple of a colour's. */
export const RED_BALL_SCALE = 1.56;
export const BALL_GAP = 10;

const DENSE_ROW_GAP = 6;
const COMPACT_BALL_SIZE = 48;
const MAX_BALL_SIZE = 84;
const PAD_PADDING = {horizontal: 18, vertical: 12};
const MIN_PAD_HEIGHT = 2 * (COMPACT_BALL_SIZE + spacing.sm) + BALL_GAP;
/** The ball pad's share of the height that it divides with the player panels. */
const PAD_HEIGHT_SHARE = 0.44;
/** The smallest player panel that holds a three-digit score at full size. */
const FULL_SCORE_PANEL = {width: 150, height: 186};
const LANDSCAPE_PANEL_WIDTH_SHARE = 0.206;
/** The width at which the header holds its buttons and the four follow-up chips. */
const MIN_LANDSCAPE_CENTER_WIDTH = 342;

export interface ScoreboardLayout {
  variant: 'portrait' | 'compact' | 'landscape';
  padding: ViewStyle;
  rowGap: number;
  rowHeights: typeof ROW_HEIGHTS;
  padHeight: number;
  ballSize: number;
  panelWidth: number;
  scoreVariant: 'score' | 'scoreCompact';
}

interface Size {
  width: number;
  height: number;
}

type Arrangement = Pick<
  ScoreboardLayout,
  'variant' | 'rowGap' | 'rowHeights'
> & {
  pad: Size;
  panel: Size;
};

function sumRows(rowHeights: number[], rowGap: number): number {
  return rowHeights.reduce((total, height) => total + height + rowGap, 0);
}

function arrangeLandscape(content: Size): Arrangement {
  const {header, figures, fouls} = ROW_HEIGHTS;
  const rowGap = DENSE_ROW_GAP;
  const panelWidth = Math.min(
    Math.round(content.width * LANDSCAPE_PANEL_WIDTH_SHARE),
    (content.width - MIN_LANDSCAPE_CENTER_WIDTH) / 2 - spacing.sm,
  );
  return {
    variant: 'landscape',
    rowGap,
    rowHeights: ROW_HEIGHTS,
    pad: {
      width: content.width - 2 * (panelWidth + spacing.sm),
      height: content.height - sumRows([header, figures, fouls], rowGap),
    },
    panel: {width: panelWidth, height: content.height - fouls - rowGap},
  };
}

function arrangePortrait(content: Size, isCompact: boolean): Arrangement {
  const rowHeights = isCompact ? COMPACT_ROW_HEIGHTS : ROW_HEIGHTS;
  const {break: breakRow, ...commonRows} = rowHeights;
  const rowGap = isCompact ? DENSE_ROW_GAP : spacing.sm;
  const fixedRows = [
    ...Object.values(commonRows),
    ...(isCompact ? [] : [breakRow]),
  ];
  const flexibleHeight = content.height - sumRows(fixedRows, rowGap) - rowGap;
  const padHeight = Math.max(
    MIN_PAD_HEIGHT,
    Math.round(flexibleHeight * PAD_HEIGHT_SHARE),
  );
  const width = Math.min(content.width, sizes.maxContentWidth);
  return {
    variant: isCompact ? 'compact' : 'portrait',
    rowGap,
    rowHeights,
    pad: {width, height: padHeight},
    panel: {
      width: (width - spacing.sm) / 2,
      height: flexibleHeight - padHeight,
    },
  };
}

/** The largest colour size at which the red and two rows of three fit in `pad`. */
function fitBallSize(pad: Size): number {
  const sizeByWidth =
    (pad.width - 2 * PAD_PADDING.horizontal - 3 * BALL_GAP) /
    (RED_BALL_SCALE + 3);
  const sizeByHeight = (pad.height - 2 * PAD_PADDING.vertical - BALL_GAP) / 2;
  return Math.max(
    COMPACT_BALL_SIZE,
    Math.floor(Math.min(sizeByWidth, sizeByHeight, MAX_BALL_SIZE)),
  );
}

/** Sizes depend only on the window, so no shot can move a control. */
export function getScoreboardLayout(
  window: Size,
  insets: EdgeInsets,
): ScoreboardLayout {
  const paddingTop = Math.max(insets.top, spacing.md);
  const paddingBottom = Math.max(insets.bottom, spacing.md);
  const paddingLeft = Math.max(insets.left, spacing.lg);
  const paddingRight = Math.max(insets.right, spacing.lg);
  const content = {
    width: window.width - paddingLeft - paddingRight,
    height: window.height - paddingTop - paddingBottom,
  };
  const isCompact =
    window.height - insets.top - insets.bottom < sizes.compactHeight;
  const {variant, rowGap, rowHeights, pad, panel} =
    window.width > window.height
      ? arrangeLandscape(content)
      : arrangePortrait(content, isCompact);
  const hasFullScore =
    variant !== 'compact' &&
    panel.width >= FULL_SCORE_PANEL.width &&
    panel.height >= FULL_SCORE_PANEL.height;

  return {
    variant,
    padding: {paddingTop, paddingBottom, paddingLeft, paddingRight},
    rowGap,
    rowHeights,
    padHeight: pad.height,
    ballSize: variant === 'compact' ? COMPACT_BALL_SIZE : fitBallSize(pad),
    panelWidth: panel.width,
    scoreVariant: hasFullScore ? 'score' : 'scoreCompact',
  };
}

export function useScoreboardLayout(): ScoreboardLayout {
  return getScoreboardLayout(useWindowDimensions(), useSafeAreaInsets());
}
