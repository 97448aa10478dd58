export { readConfig } from './config';
export { inviteCurator, inviteFirstCurator, listCurators, removeCurator } from './curators/invitations';
export { withServices } from './open';
export { startServer } from './server';
export type { Services } from './services';
export { allProblems, commonCauses } from './imports/records';
export { runImport, type ImportProgress } from './imports/run';
