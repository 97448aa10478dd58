export { Q } from '@nozbe/watermelondb';
export { randomUUID as newId } from 'expo-crypto';
export { defineDocument } from './document';
export { readAhead, useStored } from './stored';
export { defineTable, type Table } from './table';
export { transact, type Transaction } from './transaction';
