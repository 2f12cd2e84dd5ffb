import { attendance } from './attendance';
import { auth } from './auth';
import { common } from './common';
import { compose } from './compose';
import { errors } from './errors';
import { history } from './history';
import { recipients } from './recipients';
import { schedule } from './schedule';
import { settings } from './settings';

export const en = { attendance, auth, common, compose, errors, history, recipients, schedule, settings };
