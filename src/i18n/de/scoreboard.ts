import type {scoreboard as english} from '../en/scoreboard';

export const scoreboard: typeof english = {};
