import './src/device/globals';
import {startApp} from './src/startApp';

startApp();
