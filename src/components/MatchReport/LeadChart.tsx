import type {ReactElement} from 'react';
import {View} from 'react-native';
import Svg, {Line, Path} from 'react-native-svg';
import {getLargestLeads} from 'domain/record/matchReport';
import type {PerPlayer} from 'domain/scoring';
import {colors} from 'theme';

/** The view box is stretched to the available width. */
const VIEW_BOX_WIDTH = 320;
const HEIGHT = 76;
const STROKE_WIDTH = 1.5;
/** Keeps a lead of a few points from filling the chart. */
const MIN_AXIS_POINTS = 8;

export const LEAD_COLORS: PerPlayer<string> = {
  owner: colors.activeBorder,
  opponent: colors.textSecondary,
};

/** Outlines the area between `zeroY` and one step for each of `yValues`. */
function createStepPath(yValues: number[], zeroY: number): string {
  const stepWidth = VIEW_BOX_WIDTH / yValues.length;
  const steps = yValues.map(y => `V${y}h${stepWidth}`).join('');
  return `M0 ${zeroY}${steps}V${zeroY}`;
}

/** Draws the owner's lead above the zero line and the opponent's below it. */
export function LeadChart({leads}: {leads: number[]}): ReactElement {
  const largestLeads = getLargestLeads(leads);
  const pointsAbove = Math.max(largestLeads.owner, MIN_AXIS_POINTS);
  const pointsBelow = Math.max(largestLeads.opponent, MIN_AXIS_POINTS);
  const heightPerPoint =
    (HEIGHT - 2 * STROKE_WIDTH) / (pointsAbove + pointsBelow);
  const getY = (lead: number) =>
    STROKE_WIDTH + (pointsAbove - lead) * heightPerPoint;
  const zeroY = getY(0);

  const renderArea = (color: string, areaLeads: number[]) => (
    <Path
      d={createStepPath(areaLeads.map(getY), zeroY)}
      fill={color}
      fillOpacity={0.3}
      stroke={color}
      strokeWidth={STROKE_WIDTH}
      strokeLinejoin="round"
    />
  );

  return (
    <View testID="lead-chart">
      <Svg
        width="100%"
        height={HEIGHT}
        viewBox={`0 0 ${VIEW_BOX_WIDTH} ${HEIGHT}`}
        preserveAspectRatio="none">
        {renderArea(
          LEAD_COLORS.owner,
          leads.map(lead => Math.max(lead, 0)),
        )}
        {renderArea(
          LEAD_COLORS.opponent,
          leads.map(lead => Math.min(lead, 0)),
        )}
        <Line
          x1={0}
          y1={zeroY}
          x2={VIEW_BOX_WIDTH}
          y2={zeroY}
          stroke={colors.track}
          strokeWidth={2}
        />
      </Svg>
    </View>
  );
}
