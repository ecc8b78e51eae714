// Checks as much of the phone apps as can be checked without the Android SDK or Xcode.
import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {promisify} from 'node:util';

const OUT = '.cache/phones';
const PLATFORMS = ['android', 'ios'];
const CLI = 'node_modules/react-native/cli.js';
const HERMESC = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};

const run = (command, args) => promisify(execFile)(command, args, {maxBuffer: Infinity});
const node = (...args) => run(process.execPath, args);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const megabytes = path => (statSync(path).size / 2 ** 20).toFixed(1);

async function checkAutolinking() {
    const {stdout, stderr} = await node(CLI, 'config');
    const {dependencies: linked, project} = JSON.parse(stdout);
    const native = Object.keys(readJson('package.json').devDependencies).filter(name =>
        readdirSync(`node_modules/${name}`).some(file => file.endsWith('.podspec') && name !== 'react-native'),
    );
    const problems = [
        stderr.trim(),
        ...PLATFORMS.map(platform => !project[platform] && `No ${platform} project was found.`),
        ...native.flatMap(name =>
            PLATFORMS.map(platform => !linked[name]?.platforms[platform] && `${name} is not linked on ${platform}.`),
        ),
    ].filter(Boolean);
    if (problems.length > 0) {
        throw new Error(problems.join('\n'));
    }
    return `${native.length} native libraries link on both platforms`;
}

async function checkCodegen() {
    const script = 'node_modules/react-native/scripts/generate-codegen-artifacts.js';
    await node(script, '--path', '.', '--targetPlatform', 'all', '--outputPath', `${OUT}/codegen`);
    // The script logs a library that it cannot parse, and goes on.
    const {dependencies: linked} = JSON.parse((await node(CLI, 'config')).stdout);
    const specs = Object.values(linked)
        .map(({root}) => readJson(`${root}/package.json`).codegenConfig)
        .filter(spec => spec?.name && !spec.includesGeneratedCode);
    const generated = readdirSync(`${OUT}/codegen`, {recursive: true}).join('\n');
    const missing = specs.filter(({name}) => !generated.includes(name));
    if (missing.length > 0) {
        throw new Error(`Nothing was generated for ${missing.map(({name}) => name).join(', ')}.`);
    }
    return `${specs.length} specifications generate`;
}

async function bundle(platform) {
    const [script, map, bytecode] = ['js', 'map', 'hbc'].map(extension => `${OUT}/${platform}.${extension}`);
    const output = ['--bundle-output', script, '--sourcemap-output', map, '--assets-dest', `${OUT}/${platform}`];
    // As in a release build, which leaves minifying to Hermes.
    const release = ['--dev', 'false', '--minify', 'false'];
    await node(CLI, 'bundle', '--entry-file', 'index.js', '--platform', platform, ...release, ...output);

    const {sources} = readJson(map);
    const twins = sources.filter(
        source => !source.includes('node_modules') && /\.(web|node|worker)\.tsx?$/.test(source),
    );
    if (twins.length > 0) {
        throw new Error(`These are not for phones:\n${twins.join('\n')}`);
    }
    const hermesc = `node_modules/hermes-compiler/hermesc/${HERMESC[process.platform]}`;
    await run(hermesc, ['-O', '-w', '-emit-binary', '-out', bytecode, script]);
    return `${sources.length} modules, ${megabytes(bytecode)} MB of Hermes bytecode`;
}

rmSync(OUT, {recursive: true, force: true});
mkdirSync(OUT, {recursive: true});

const steps = {autolinking: checkAutolinking, codegen: checkCodegen, android: bundle, ios: bundle};
for (const [name, step] of Object.entries(steps)) {
    try {
        console.log(`ok    ${name}: ${await step(name)}`);
    } catch (error) {
        console.log(`FAIL  ${name}: ${error.message}${error.stdout ?? ''}`);
        process.exitCode = 1;
    }
}
