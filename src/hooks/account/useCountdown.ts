import { useEffect, useState } from 'react';

import { useAppServices } from '@/context/ServicesContext';

/** Counts down from mounting. It reads the clock, because timers pause while the user is in their mail app. */
export function useCountdown(initialSeconds: number): { remainingSeconds: number; restart(seconds: number): void } {
  const { clock } = useAppServices().platform;
  const [startTime, setStartTime] = useState(() => clock.getTime());
  const [durationSeconds, setDurationSeconds] = useState(initialSeconds);
  const [currentTime, setCurrentTime] = useState(startTime);
  const elapsedSeconds = Math.max(0, Math.floor((currentTime - startTime) / 1000));
  const remainingSeconds = Math.max(0, durationSeconds - elapsedSeconds);
  const isRunning = remainingSeconds > 0;

  useEffect(() => {
    if (!isRunning) return;
    const timer = setInterval(() => setCurrentTime(clock.getTime()), 1000);
    return () => clearInterval(timer);
  }, [clock, isRunning, startTime]);

  return {
    remainingSeconds,
    restart(seconds) {
      setDurationSeconds(seconds);
      setStartTime(clock.getTime());
    },
  };
}
