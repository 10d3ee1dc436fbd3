export { TimerScreen as default } from '../src/components/timer/TimerScreen';
