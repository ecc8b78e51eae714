// Checks as much of the phone apps as can be checked without the Android SDK or Xcode.
import {execFile} from 'node:child_process';
import {mkdirSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync} from 'node:fs';
import {createRequire} from 'node:module';
import {dirname, resolve} from 'node:path';
import {promisify} from 'node:util';

const OUT = '.cache/phones';
const PLATFORMS = ['android', 'ios'];
const CLI = 'node_modules/react-native/cli.js';
const HERMESC = {linux: 'linux64-bin/hermesc', darwin: 'osx-bin/hermesc', win32: 'win64-bin/hermesc.exe'};
/** Where Gradle and CocoaPods each look for the compiler. */
const COMPILERS = {
    android: 'node_modules/hermes-compiler',
    ios: dirname(createRequire(resolve(CLI)).resolve('hermes-compiler')),
};
/** What the Hermes VM of React Native 0.85 runs. */
const BYTECODE_VERSION = 98;

const run = (command, args) => promisify(execFile)(command, args, {maxBuffer: Infinity});
const node = (...args) => run(process.execPath, args);
const readJson = path => JSON.parse(readFileSync(path, 'utf8'));
const megabytes = path => (statSync(path).size / 1e6).toFixed(1);
const hermesc = (platform, ...args) => run(`${COMPILERS[platform]}/hermesc/${HERMESC[process.platform]}`, args);

/** The compiler that React Native 0.85 asks for makes this object ahead of the condition, so anew at each resumption. */
async function checkCompiler() {
    const probe = `${OUT}/probe.js`;
    writeFileSync(probe, 'function* probe(isWanted) { return isWanted ? {first: 1, second: yield} : 0; }');
    for (const platform of PLATFORMS) {
        const {stdout: bytecode} = await hermesc(platform, '-O', '-dump-bytecode', probe);
        const {version} = readJson(`${COMPILERS[platform]}/package.json`);
        if (!bytecode.includes(`Bytecode version number: ${BYTECODE_VERSION}`)) {
            throw new Error(`hermes-compiler ${version} writes bytecode that the ${platform} app cannot run.`);
        }
        if (!/^(?:(?!NewObject ).)*JmpTrue .*NewObject /s.test(bytecode)) {
            throw new Error(`hermes-compiler ${version} miscompiles the ${platform} app. See docs/phones.md.`);
        }
    }
    return 'Gradle and CocoaPods get one that keeps an object across an await';
}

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
    if (readdirSync(`${OUT}/${platform}`, {recursive: true}).some(asset => /materialdesignicons\.ttf$/i.test(asset))) {
        throw new Error('The icon font is among the assets, and the native build adds it again.');
    }
    await hermesc(platform, '-O', '-w', '-emit-binary', '-out', bytecode, script);
    return `${sources.length} modules, ${megabytes(bytecode)} MB of Hermes bytecode`;
}

rmSync(OUT, {recursive: true, force: true});
mkdirSync(OUT, {recursive: true});

const steps = {
    compiler: checkCompiler,
    autolinking: checkAutolinking,
    codegen: checkCodegen,
    android: bundle,
    ios: bundle,
};
const named = process.argv.slice(2);
for (const name of named.length > 0 ? named : Object.keys(steps)) {
    try {
        console.log(`ok    ${name}: ${await steps[name](name)}`);
    } catch (error) {
        console.log(`FAIL  ${name}: ${error.message}${error.stdout ?? ''}`);
        process.exitCode = 1;
    }
}
