export { composePrint, type PrintOrder } from './composePrint';
export { PrintStage } from './PrintStage';
export { Frame } from './Frame';
