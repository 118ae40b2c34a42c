import fc from 'fast-check';
import Papa from 'papaparse';
import {buildDaySummary} from '../../test/support/buildDaySummary';
import {formatHistoryCsv, unescapeFormula} from './historyCsv';

function formatRing(overrides = {}) {
  return formatHistoryCsv([
    {
      clusterName: 'Daily',
      ringName: 'Pushups',
      source: 'manual',
      daySummaries: [buildDaySummary({day: '2027-01-04', value: 1.5})],
      ...overrides,
    },
  ]);
}

function parseFirstRow(csv) {
  return Papa.parse(csv, {header: true, delimiter: ',', newline: '\r\n'})
    .data[0];
}

describe('formatHistoryCsv', () => {
  it('writes a byte order mark, the header and CRLF-separated rows', () => {
    expect(formatRing()).toBe(
      '\ufeffdate,cluster,ring,source,value,goal,completed,active\r\n' +
        '2027-01-04,Daily,Pushups,manual,1.5,50,false,true',
    );
  });

  it('quotes a name that contains a comma and quotation marks', () => {
    expect(formatRing({ringName: 'Бег, "5/10"'})).toContain(
      ',"Бег, ""5/10""",',
    );
  });

  it.each(['=1+1', '+1 rep', '-2 kg', '@home', '\t=1', ' =1', '＝1', '=1\n2'])(
    'keeps the ring name %j as text',
    ringName => {
      expect(parseFirstRow(formatRing({ringName})).ring).toBe(`'${ringName}`);
    },
  );

  it('keeps a cluster name as text', () => {
    expect(parseFirstRow(formatRing({clusterName: '=A1'})).cluster).toBe(
      "'=A1",
    );
  });

  it('does not escape an apostrophe that precedes ordinary text', () => {
    expect(parseFirstRow(formatRing({ringName: "'90s hits"})).ring).toBe(
      "'90s hits",
    );
  });
});

describe('unescapeFormula', () => {
  it('restores every exported name', () => {
    const names = fc.string({unit: fc.constantFrom(...`'=+-@ \t\r\n",aБ`)});

    fc.assert(
      fc.property(names, ringName => {
        const {ring} = parseFirstRow(formatRing({ringName}));

        expect(unescapeFormula(ring)).toBe(ringName);
      }),
    );
  });
});
