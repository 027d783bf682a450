import { readFileSync } from 'node:fs';
import { parse } from './parse';

/** Returns the rows of the tables whose first column is "Line", keyed by column heading. */
function readExamples(markdown: string) {
  const tables = markdown.split('\n\n').filter((block) => block.startsWith('| Line '));
  return tables.flatMap((table) => {
    const [headings, , ...rows] = table.split('\n').map((row) =>
      row
        .split('|')
        .slice(1, -1)
        .map((cell) => cell.trim()),
    );
    return rows.map((cells) => Object.fromEntries(headings!.map((heading, index) => [heading, cells[index]!])));
  });
}

test.each(readExamples(readFileSync('docs/typing.md', 'utf8')))(
  '$Line',
  ({ Line, Title, Due, Repeat = '', Tags = '' }) => {
    const { title, date, time, repeat, tags } = parse(Line!.slice(1, -1));
    expect({
      title,
      due: [date, time].filter(Boolean).join(' '),
      repeat: repeat?.kind.toLowerCase() ?? '',
      tags: tags.join(', '),
    }).toEqual({ title: Title, due: Due, repeat: Repeat.replaceAll(' ', ''), tags: Tags });
  },
);
