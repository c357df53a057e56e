export { expect } from '@playwright/test';

export { readData, type Schemas } from './api';
export { failRoute, holdRoute } from './apiRoutes';
export { createTeam } from './createTeam';
export { getApiUrl } from './environment';
export { test } from './fixtures';
export { dragByTouch } from './gestures';
export { listEmails, readSignInCode, waitForEmail } from './inbox';
export { createLibrary, getBuiltInLibrary } from './libraries';
export { disconnectServer, goOffline, goOnline, reconnectServer, restartApp } from './network';
export { captureScreen } from './screenshots';
export type { Answer, Team } from './Team';
export { createEmailAddress, createUser, type TestUser } from './users';
