import {afterEarlierFiles} from '../rollOut';

export const inspect = afterEarlierFiles('users');
