export {formatShotCall} from './shotCall';
