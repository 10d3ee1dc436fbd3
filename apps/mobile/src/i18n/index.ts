import { dailyStrings } from './daily';
import { generalStrings } from './general';
import { recordStrings } from './records';
import { settingsStrings } from './settings';

/** Every string that a user can see or hear. */
export const strings = { ...generalStrings, ...dailyStrings, ...recordStrings, ...settingsStrings };
