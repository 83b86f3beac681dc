import { splitByMatches } from './split-by-matches';

const markMatches = (text, terms) =>
  splitByMatches(text, terms)
    .map((segment) => (segment.isMatch ? `[${segment.text}]` : segment.text))
    .join('');

test.each([
  ['Report on the report', ['report'], '[Report] on the [report]'],
  ['🎸 Café break', ['cafe'], '🎸 [Café] break'],
  ['Cafe\u0301 break', ['cafe', 'br'], '[Cafe\u0301] [br]eak'],
  ['Mum’s Straße in Łódź', ["mum's", 'strasse', 'lodz'], '[Mum’s] [Straße] in [Łódź]'],
  ['Lunch', [], 'Lunch'],
])('"%s" with the terms %j is marked as "%s"', (text, terms, expected) => {
  expect(markMatches(text, terms)).toBe(expected);
});
