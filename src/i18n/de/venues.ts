import type {venues as english} from '../en/venues';

export const venues: typeof english = {};
