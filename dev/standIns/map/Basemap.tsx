import {useId, type ReactElement} from 'react';
import {colors} from 'theme';
import type {Point} from './camera';

// Each path leaves the 520 × 400 tile where the adjacent tile's path enters.
const ROAD_COLOR = '#292D33';
const WATER_COLOR = '#16324C';
const RIVER =
  'M-20 156 0 152C70 136 110 176 190 164S290 70 370 72 460 166 520 152L540 148';
const MAIN_ROADS =
  'M0 60 340 118 520 60M0 196 350 24 400 0M400 400 520 196M110 0 172 210 110 400M274 0 226 230 274 400M0 330 226 300 520 330';
const SIDE_ROADS =
  'M40 0 72 220 40 400M0 18 200 38 520 18M196 0 206 96M330 0 318 250 330 400M0 256 318 250 520 256M460 0 440 190 460 400M52 104 146 118M240 178 440 190M196 400 190 305';
const PARKS =
  'M56 28 108 34 118 68 62 58ZM248 190 310 194 308 240 236 240ZM352 270 430 268 412 330 356 326Z';

/** A fictional, endlessly tiled town, shifted by `offset` pixels. */
export function Basemap({offset}: {offset: Point}): ReactElement {
  const patternId = useId();
  return (
    <svg width="100%" height="100%" aria-hidden>
      <pattern
        id={patternId}
        x={offset.x}
        y={offset.y}
        width={520}
        height={400}
        patternUnits="userSpaceOnUse">
        <path d={PARKS} fill={colors.successTint} opacity={0.6} />
        <g fill="none" strokeLinejoin="round" strokeLinecap="round">
          <path d={RIVER} stroke={WATER_COLOR} strokeWidth={12} />
          <path d={SIDE_ROADS} stroke={ROAD_COLOR} strokeWidth={1.5} />
          <path d={MAIN_ROADS} stroke={ROAD_COLOR} strokeWidth={4} />
        </g>
      </pattern>
      <rect width="100%" height="100%" fill={`url(#${patternId})`} />
    </svg>
  );
}
