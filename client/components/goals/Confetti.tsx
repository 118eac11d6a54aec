export { ConfettiBurst as Confetti } from './ConfettiBurst';
