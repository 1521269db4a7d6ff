import type { Role } from '@/lib/api';

interface TestLogin {
  name: string;
  /** The role in Northfield Energy. */
  role: Role | null;
  description: string;
}

export const TEST_LOGINS = {
  field: { name: 'Freya Murray', role: 'field', description: 'Field member' },
  field2: { name: 'Tomás Okafor', role: 'field', description: 'Field member' },
  analyst: { name: 'Anika Nair', role: 'analyst', description: 'Analyst' },
  host: { name: 'Sam Hartley', role: 'host', description: 'Session host' },
  host2: { name: 'Mei Lindqvist', role: 'host', description: 'Session host' },
  admin: { name: 'Olivia Adeyemi', role: 'admin', description: 'Admin of two organisations' },
  nonmember: { name: 'Noah Berg', role: null, description: 'In no organisation' },
} satisfies Record<string, TestLogin>;

export type Login = keyof typeof TEST_LOGINS;

export function isLogin(value: string): value is Login {
  return Object.hasOwn(TEST_LOGINS, value);
}

export const LOGINS = Object.keys(TEST_LOGINS).filter(isLogin);

export function getEmail(login: Login): string {
  return `${login}@example.com`;
}
