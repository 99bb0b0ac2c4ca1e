import { globSync, readFileSync } from 'node:fs';
import { parseSync, Visitor } from 'rolldown/utils';
import { expect, test } from 'vitest';

// Text outside <Text>, even one space, crashes a phone. A browser shows it without complaint.

function looseTextIn(source: string) {
  const lines: number[] = [];
  function checkChildren({ children, openingElement }) {
    if (openingElement?.name.name === 'Text') return;
    for (const { type, value, expression, start } of children) {
      const isText =
        type === 'JSXText' ? !/^\s*\n\s*$/.test(value) : typeof expression?.value === 'string';
      if (isText) lines.push(source.slice(0, start).split('\n').length);
    }
  }
  new Visitor({ JSXElement: checkChildren, JSXFragment: checkChildren }).visit(
    parseSync('screen.tsx', source).program,
  );
  return lines;
}

test('the phone app has no text outside <Text>', () => {
  const found = globSync('apps/mobile/src/**/*.tsx').flatMap((file) =>
    looseTextIn(readFileSync(file, 'utf8')).map((line) => `${file}:${line}`),
  );
  expect(found).toEqual([]);
});

test.for([`<View><A /> <B /></View>`, `<><A />{' '}</>`, `<Row>word</Row>`])(
  '%s is caught',
  (jsx) => {
    expect(looseTextIn(jsx)).toEqual([1]);
  },
);
