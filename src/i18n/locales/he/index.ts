import account from './account.json';
import ask from './ask.json';
import calendar from './calendar.json';
import common from './common.json';
import learn from './learn.json';
import location from './location.json';
import memory from './memory.json';
import recipes from './recipes.json';
import recorder from './recorder.json';
import reminders from './reminders.json';
import scan from './scan.json';

export const he = {
  account,
  ask,
  calendar,
  common,
  learn,
  location,
  memory,
  recipes,
  recorder,
  reminders,
  scan,
};
