import { useEffect, useState } from 'react';

/** The phone's clock in epoch milliseconds, refreshed every `intervalMs`. It may be set wrong. */
export function usePhoneTime(intervalMs: number): number {
  const [time, setTime] = useState(Date.now);

  useEffect(() => {
    const timer = setInterval(() => setTime(Date.now()), intervalMs);
    return () => clearInterval(timer);
  }, [intervalMs]);

  return time;
}
