export * from './generated';
export * from './generated/@tanstack/react-query.gen';
export type { Client } from './generated/client';
