import { router } from 'expo-router';

export function openFolder({ id }: { id: string }): void {
  router.push({ pathname: '/folders/[folderId]', params: { folderId: id } });
}
