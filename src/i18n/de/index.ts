import {account} from './account';
import {common} from './common';
import {community} from './community';
import {errors} from './errors';
import {notifications} from './notifications';
import {play} from './play';
import {record} from './record';
import {scoreboard} from './scoreboard';
import {venues} from './venues';

export const de = {
  account,
  common,
  community,
  errors,
  notifications,
  play,
  record,
  scoreboard,
  venues,
};
