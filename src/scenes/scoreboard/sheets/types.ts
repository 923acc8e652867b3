import type {Frame, PerPlayer, RedsStart, Shot} from 'domain/scoring';

/** The props of a form that produces one shot. */
export interface ShotFormProps {
  frame: Frame;
  names: PerPlayer<string>;
  redsStart: RedsStart;
  isLandscape: boolean;
  onSubmit: (shot: Shot) => void;
}
