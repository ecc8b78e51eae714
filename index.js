import './src/device/runtime/globals';
import {startApp} from './src/startApp';

startApp();
