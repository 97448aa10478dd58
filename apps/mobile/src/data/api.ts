import { createAppClient } from '@skingrade/contract';
import { serverUrl } from '../platform/server-url';

export const api = createAppClient({ baseUrl: serverUrl });
