import { router } from 'expo-router';

export function openAsset({ id }: { id: string }): void {
  router.push({ pathname: '/asset/[assetId]', params: { assetId: id } });
}
