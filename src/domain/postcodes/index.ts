export {formatDistrict} from './formatDistrict';
export {resolvePostcode} from './resolvePostcode';
export type {District} from './types';
