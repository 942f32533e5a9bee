import fs from 'node:fs';
import { dirname, join } from 'node:path';

const NOTICES = 'THIRD-PARTY-NOTICES.md';
const MARKER = '<!-- `npm run notices` writes everything below. -->';

/** These depend mostly on build tools, which do not ship. */
const frameworks = /^(expo|expo-.+|@expo\/.+|react-native(-(?!web|svg).+)?|@react-native.*)$/;
const notShipped = /^(sirv|@types\/.+)$/;
/** They ship in the service worker, which is built ahead. */
const builtIn = ['workbox-precaching', 'workbox-routing', 'workbox-strategies'];

const manifestOf = (folder) => JSON.parse(fs.readFileSync(join(folder, 'package.json'), 'utf8'));

function locate(name, from) {
  const folder = join(from, 'node_modules', name);
  return fs.existsSync(folder) || from === '.' ? folder : locate(name, dirname(from));
}

function shippedFolders() {
  const roots = [...Object.keys(manifestOf('.').dependencies), ...builtIn];
  const folders = new Set(roots.map((name) => locate(name, '.')));
  for (const folder of folders) {
    const { name, dependencies = {} } = manifestOf(folder);
    if (notShipped.test(name)) folders.delete(folder);
    else if (!frameworks.test(name)) {
      for (const dependency of Object.keys(dependencies)) folders.add(locate(dependency, folder));
    }
  }
  return folders;
}

/** The LGPL must travel with the GPL, which this package's top folder leaves out. */
const fullerLicences = { 'libheif-js': ['libheif-wasm/LICENSE'] };
const LICENCE_FILE = /^(licen[cs]e|notice)/i;
const COPYRIGHT = /^\W*(copyright (\(c\)|©|\d)|©).*$/gim;
const wordsOf = (text) => text.toLowerCase().replace(/[^a-z]/g, '');

/** Packages that differ only in their copyright lines share one copy of the terms. */
const groups = new Map();
for (const folder of shippedFolders()) {
  const { name, license } = manifestOf(folder);
  const files =
    fullerLicences[name] ?? fs.readdirSync(folder).filter((file) => LICENCE_FILE.test(file));
  const texts = files.map((file) =>
    fs.readFileSync(join(folder, file), 'utf8').replace(/[ \t\r]+$/gm, ''),
  );

  for (const text of texts.length > 0 ? texts : ['']) {
    // The GNU licences carry copyright lines of their own, and must stay as they are.
    const copyrightLines = text.includes('GNU ') ? [] : (text.match(COPYRIGHT) ?? []);
    const terms = copyrightLines
      .reduce((rest, line) => rest.replace(line, ''), text)
      .replace(/^\W*(the )?mit licen[cs]e.*$/gim, '')
      .replace(/\n{3,}/g, '\n\n')
      .trim();
    const group = groups.get(wordsOf(terms)) ?? { terms, holders: new Set() };
    const copyright = copyrightLines.map((line) => line.trim()).join('; ');
    group.holders.add([name, copyright || license].join(': '));
    groups.set(wordsOf(terms), group);
  }
}

const sections = [...groups.values()].map(({ terms, holders }) => {
  const body = terms || 'These packages name their licence and include no text of it.';
  return ['```text', ...[...holders].sort(), '', body, '```'].join('\n');
});
const [introduction] = fs.readFileSync(NOTICES, 'utf8').split(MARKER);
fs.writeFileSync(NOTICES, `${introduction}${[MARKER, ...sections].join('\n\n')}\n`);
