// React Native declares timers as numbers, which would hide Node's `unref()` from the server's code.
import 'react-native';

declare global {
  function setTimeout(handler: () => void, delay: number): NodeJS.Timeout;
  function setInterval(handler: () => void, delay: number): NodeJS.Timeout;
}
