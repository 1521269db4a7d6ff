import type { ReactNode } from 'react';

import { goBack } from '@/components';

import { GoLiveView } from './GoLiveView';
import { useLeaveGuard } from './useLeaveGuard';
import { usePublisher } from './usePublisher';

/** Goes live outside any session. */
export function GoLiveScreen(): ReactNode {
  const publisher = usePublisher({ isPreviewing: true });
  useLeaveGuard(!!publisher.stream);
  return <GoLiveView publisher={publisher} onClose={goBack} />;
}
