/* eslint-env jest */
// The parts of @dr.pogodin/react-native-fs that the app uses, in memory, with the errors of the stricter platform.
const {Buffer} = require('node:buffer');

const files = new Map();
const folders = new Set(['/documents', '/caches']);

function missing(path) {
    throw Object.assign(new Error(`ENOENT: no such file or directory, open '${path}'`), {code: 'ENOENT'});
}

const contentOf = path => files.get(path) ?? missing(path);

function put(path, content) {
    if (!folders.has(path.replace(/\/[^/]*$/, ''))) {
        missing(path);
    }
    files.set(path, content);
}

module.exports = {
    files,
    DocumentDirectoryPath: '/documents',
    CachesDirectoryPath: '/caches',
    exists: async path => files.has(path) || folders.has(path),
    mkdir: async path => void folders.add(path),
    readdir: async folder =>
        [...files.keys()].filter(path => path.startsWith(`${folder}/`)).map(path => path.slice(folder.length + 1)),
    stat: async path => ({size: contentOf(path).length}),
    read: async (path, length, position) =>
        contentOf(path)
            .subarray(position, position + length)
            .toString('base64'),
    readFileRes: jest.fn(),
    writeFile: async (path, base64) => put(path, Buffer.from(base64, 'base64')),
    appendFile: jest.fn(async (path, base64) =>
        put(path, Buffer.concat([contentOf(path), Buffer.from(base64, 'base64')])),
    ),
    async moveFile(from, to) {
        if (files.has(to)) {
            throw new Error('An item with the same name already exists');
        }
        put(to, contentOf(from));
        files.delete(from);
    },
    async unlink(path) {
        const inside = [...files.keys(), ...folders].filter(other => `${other}/`.startsWith(`${path}/`));
        if (inside.length === 0) {
            missing(path);
        }
        inside.forEach(other => files.delete(other) || folders.delete(other));
    },
};
