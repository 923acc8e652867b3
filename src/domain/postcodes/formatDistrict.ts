import type {District} from './types';

/** Returns a label such as "S1 · Sheffield". */
export function formatDistrict({
  code,
  placeName,
}: Pick<District, 'code' | 'placeName'>): string {
  return placeName ? `${code} · ${placeName}` : code;
}
