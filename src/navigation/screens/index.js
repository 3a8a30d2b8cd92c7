// Every pushed screen, as `{ name, path, getComponent, isOwnerOnly?, options? }`. `path` is its link.
// `getComponent` requires the screen, so that its modules are not evaluated before the first frame.
import { leadScreens } from './leadScreens';
import { customerScreens } from './customerScreens';
import { followUpScreens } from './followUpScreens';
import { websiteScreens } from './websiteScreens';
import { quoteScreens } from './quoteScreens';
import { photoScreens } from './photoScreens';
import { scheduleScreens } from './scheduleScreens';
import { notificationScreens } from './notificationScreens';
import { teamScreens } from './teamScreens';
import { messageScreens } from './messageScreens';
import { jobScreens } from './jobScreens';
import { billingScreens } from './billingScreens';
import { materialScreens } from './materialScreens';
import { settingsScreens } from './settingsScreens';
import { syncScreens } from './syncScreens';
import { importScreens } from './importScreens';
import { reportScreens } from './reportScreens';
import { searchScreens } from './searchScreens';

export const signedInScreens = [
  ...leadScreens,
  ...customerScreens,
  ...followUpScreens,
  ...websiteScreens,
  ...quoteScreens,
  ...photoScreens,
  ...scheduleScreens,
  ...notificationScreens,
  ...teamScreens,
  ...messageScreens,
  ...jobScreens,
  ...billingScreens,
  ...materialScreens,
  ...settingsScreens,
  ...syncScreens,
  ...importScreens,
  ...reportScreens,
  ...searchScreens,
];
