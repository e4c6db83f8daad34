// Installs the package outside the checkout, from `npm pack` and from a git URL
// (which takes what is committed), and checks that each copy serves the product.
import assert from 'node:assert/strict';
import {execFileSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {
  mkdirSync,
  mkdtempSync,
  readdirSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';
import {createInterface} from 'node:readline';
import {fileURLToPath, pathToFileURL} from 'node:url';

const ROOT = fileURLToPath(new URL('..', import.meta.url));
const scratch = mkdtempSync(join(tmpdir(), 'tracker-package-'));

const npm = (cwd: string, ...words: string[]) =>
  execFileSync('npm', [...words, '--loglevel=error'], {
    cwd,
    stdio: ['ignore', 'ignore', 'inherit'],
  });

async function tryProduct(url: string) {
  const page = await (await fetch(url)).text();
  const [script = ''] = /\/assets\/[\w-]+\.js/.exec(page) ?? [];
  assert.equal(
    (await fetch(url + script)).headers
      .get('content-type')
      ?.includes('javascript'),
    true,
  );

  const signUp = await fetch(`${url}/auth/signup`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({
      email: 'a@example.org',
      password: 'a long password',
      displayName: 'Parent',
    }),
  });
  const {token} = (await signUp.json()) as {token: string};
  const towns = await fetch(`${url}/geo/search?q=Helsinki`, {
    headers: {authorization: `Bearer ${token}`},
  });
  assert.match(await towns.text(), /Helsinki/);
}

async function check(name: string, source: string) {
  const cwd = join(scratch, name);
  mkdirSync(cwd);
  writeFileSync(join(cwd, 'package.json'), '{"private": true}');
  npm(cwd, 'install', source);
  const server = spawn('npx', ['--no', 'child-gps-tracker'], {
    cwd,
    detached: true,
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...process.env,
      PORT: '0',
      DATA_DIR: './data',
      DATABASE_URL: '',
      TILE_URL: 'http://127.0.0.1:9/{z}/{x}/{y}.png',
    },
  });
  const closed = once(server, 'close');
  for await (const line of createInterface(server.stdout)) {
    const [, url] = /running at (\S+)/.exec(line) ?? [];
    if (url && server.pid) {
      await tryProduct(url).finally(() =>
        process.kill(-Number(server.pid), 'SIGTERM'),
      );
      server.stdout.resume();
      console.log(`ok   installed from ${name}`);
      return closed;
    }
  }
  throw new Error(`Installed from ${name}, the server did not start.`);
}

try {
  npm(ROOT, 'pack', '--pack-destination', scratch);
  const [archive = ''] = readdirSync(scratch);
  await check('npm-pack', join(scratch, archive));
  await check('git-url', `git+${pathToFileURL(ROOT).href.replace(/\/$/, '')}`);
} finally {
  rmSync(scratch, {recursive: true, force: true, maxRetries: 5});
}
