import { useEffect, useState } from "react";

import { useServices } from "@/provider/ServicesContext";

/** True until the system reports otherwise: a search then finds out for itself. */
export function useIsOnline(): boolean {
  const { connectivityMonitor } = useServices();
  const [isOnline, setIsOnline] = useState(true);

  useEffect(() => {
    connectivityMonitor.isOnline().then(setIsOnline, () => setIsOnline(true));
    return connectivityMonitor.subscribe(setIsOnline);
  }, [connectivityMonitor]);

  return isOnline;
}
