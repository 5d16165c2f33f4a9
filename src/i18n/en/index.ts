import { backup } from './backup';
import { cast } from './cast';
import { common } from './common';
import { compare } from './compare';
import { history } from './history';
import { insights } from './insights';
import { journal } from './journal';
import { library } from './library';
import { pdf } from './pdf';
import { practice } from './practice';
import { premium } from './premium';
import { reading } from './reading';
import { reminders } from './reminders';
import { review } from './review';
import { runes } from './runes';
import { settings } from './settings';
import { startup } from './startup';
import { tags } from './tags';
import { today } from './today';

export const en = {
  backup,
  cast,
  common,
  compare,
  history,
  insights,
  journal,
  library,
  pdf,
  practice,
  premium,
  reading,
  reminders,
  review,
  runes,
  settings,
  startup,
  tags,
  today,
};
