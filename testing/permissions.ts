/** Every permission is granted unless a test adds its name here. */
export const deniedPermissions = new Set<'camera' | 'microphone' | 'location'>();

export async function readPermission(name) {
  const granted = !deniedPermissions.has(name);
  return { granted, status: granted ? 'granted' : 'denied' };
}

export const requestPermission = jest.fn(readPermission);
