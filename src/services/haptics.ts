export type HapticEffect = 'selection' | 'impact' | 'warning' | 'success';

export interface HapticsService {
  trigger(effect: HapticEffect): void;
}
