import { createAppClient } from '@skingrade/contract';
import { serverUrl } from '../platform/server-url';
import { renewSession, sessionToken } from './account/session';

export const api = createAppClient({ baseUrl: serverUrl, token: sessionToken, renew: renewSession });
