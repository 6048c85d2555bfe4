import { readdirSync, readFileSync } from 'node:fs';

import { en } from '@/locales/en';

const keysOf = (texts, prefix = '') =>
  Object.entries(texts).flatMap(([name, value]) =>
    typeof value === 'string' ? prefix + name : keysOf(value, `${prefix}${name}.`),
  );

test('every text is used', () => {
  const source = readdirSync('components', { recursive: true })
    .filter((name) => /\.tsx?$/.test(name))
    .map((name) => readFileSync(`components/${name}`, 'utf8'))
    .join('\n');
  // A key is written out, or built as in `today.level.${level}`.
  const built = [...source.matchAll(/`(\w+\.[\w.]*\$\{[^`]*)`/g)].map(
    ([, template]) => new RegExp(`^${template.replace(/\$\{[^}]*\}/g, '\\w+')}$`),
  );
  const isUsed = (key) => source.includes(`'${key}'`) || built.some((pattern) => pattern.test(key));
  expect(keysOf(en).filter((key) => !isUsed(key.replace(/_(one|other)$/, '')))).toEqual([]);
});
