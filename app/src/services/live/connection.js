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

export const liveSocket = createLiveSocket({ openSocket: () => new WebSocket(socketUrl('/live')), timers });

onComeback(liveSocket.wake);
