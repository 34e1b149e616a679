import { useEffect, useState } from 'react';

import { useServices } from '../services/ServicesContext';

export function useIsOnline(): boolean {
  const { network } = useServices();
  const [isOnline, setIsOnline] = useState(true);
  useEffect(() => network.addListener(setIsOnline), [network]);
  return isOnline;
}
