export {formatDistrict} from './formatDistrict';
export {resolvePostcode} from './resolvePostcode';
export type {District, PostcodeResolution} from './types';
