export { expect } from '@playwright/test';

export { readData } from './api';
export { failRoute, holdRoute } from './apiRoutes';
export { createTeam } from './createTeam';
export { getApiUrl } from './environment';
export { test } from './fixtures';
export { dragByTouch } from './gestures';
export { listEmails, waitForEmail } from './inbox';
export {
  answerDialog,
  chooseMenuItem,
  closeSheet,
  getVisibleText,
  tapButton,
} from './interactions';
export { createLibrary } from './libraries';
export { disconnectServer, goOffline, goOnline, reconnectServer } from './network';
export { restartAfterDays, restartApp, restartWithoutCache } from './restart';
export { captureLoadingAndError, captureScreen } from './screenshots';
export type { Answer, Team } from './Team';
export { createEmailAddress, createUser, type TestUser } from './users';
