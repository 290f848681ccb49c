import { readdirSync, readFileSync } from 'node:fs';

import { englishCatalogue } from '@/lib/i18n/en';

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([key, value]) =>
    typeof value === 'string' ? [[prefix + key, value]] : listMessages(value, `${prefix}${key}.`),
  );
}

function readSource(directory) {
  return readdirSync(directory, { recursive: true })
    .filter((fileName) => /\.tsx?$/.test(fileName))
    .map((fileName) => readFileSync(`${directory}/${fileName}`, 'utf8'))
    .join('\n');
}

const messages = listMessages(englishCatalogue);

test('every key is used in full or under a template prefix', () => {
  const source = readSource('components') + readSource('lib');
  const templatePrefixes = [...source.matchAll(/`(\w+\.[\w.]*)\$\{/g)].map((match) => match[1]);
  const unusedKeys = messages
    .map(([key]) => key.replace(/_(zero|one|other)$/, ''))
    .filter(
      (key) =>
        !source.includes(`'${key}'`) && !templatePrefixes.some((prefix) => key.startsWith(prefix)),
    );
  expect(unusedKeys).toEqual([]);
});

test('every singular message has its plural', () => {
  const keys = messages.map(([key]) => key);
  expect(
    keys.filter((key) => key.endsWith('_one') && !keys.includes(key.replace(/_one$/, '_other'))),
  ).toEqual([]);
});

test('no message has an exclamation mark', () => {
  expect(messages.filter(([, text]) => text.includes('!'))).toEqual([]);
});
