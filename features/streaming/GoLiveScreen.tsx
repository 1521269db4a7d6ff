import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

import { goBack } from '@/components';

import { GoLiveView } from './GoLiveView';
import { useLeaveGuard } from './useLeaveGuard';
import { usePublisher } from './usePublisher';

/** Goes live outside any session. */
export function GoLiveScreen(): ReactNode {
  const publisher = usePublisher({ isPreviewing: useIsFocused() });
  useLeaveGuard(!!publisher.stream);
  return <GoLiveView publisher={publisher} onClose={goBack} />;
}
