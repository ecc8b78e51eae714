export {readFile as readAsset} from 'node:fs/promises';
