import * as v from 'valibot';
import { defineEndpoints } from '../endpoint';

export const healthEndpoints = defineEndpoints({
  getHealth: {
    method: 'GET',
    path: '/api/health',
    access: 'public',
    summary: '200 while the server can reach its database, otherwise 503',
    reply: v.object({ status: v.literal('ok'), demo: v.boolean() }),
  },
});
