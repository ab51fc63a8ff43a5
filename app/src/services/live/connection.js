import { focusManager, onlineManager } from '@tanstack/react-query';
import { socketUrl } from '../http';
import { createLiveSocket } from './liveSocket';

export const timers = {
  setTimeout: (action, delay) => setTimeout(action, delay),
  clearTimeout: (timer) => clearTimeout(timer),
};

/** Calls `action` whenever the network comes back or the app returns to the foreground. */
export function onComeback(action) {
  const stops = [onlineManager, focusManager].map((manager) => manager.subscribe((back) => back && action()));
  return () => stops.forEach((stop) => stop());
}

// A restart drops a whole crowd in the same instant.
const RECONNECT_SPREAD_MS = 2000;

export const liveSocket = createLiveSocket({
  openSocket: () => new WebSocket(socketUrl('/live')),
  timers,
  extraDelay: () => Math.random() * RECONNECT_SPREAD_MS,
});

onComeback(liveSocket.wake);
