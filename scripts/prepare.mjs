import {execSync} from 'node:child_process';

execSync('patch-package && husky', {stdio: 'inherit'});
