import { createPickedFile } from '@/dev/fakes/fileExchange';
import { createRunId } from '@/test/createRun';
import versionOneReport from '@/test/fixtures/report-version-1.json';

import { readReportFile } from './readReportFile';

const MINIMAL_RUN = {
  id: createRunId(1),
  kind: 'cpu',
  startedAt: '2027-01-02T08:00:00.000Z',
  durationS: 30,
  score: 7000,
  status: 'completed',
  deviceLabel: 'Other phone',
};

function createJson(fields = {}, runFields = {}) {
  const report = {
    version: 1,
    id: 'report-1',
    title: 'From elsewhere',
    createdAt: '2027-01-02T09:00:00.000Z',
    sections: ['benchmarks'],
    deviceLabel: 'Other phone',
    snapshot: {},
    runs: [{ ...MINIMAL_RUN, ...runFields }],
    ...fields,
  };
  return JSON.stringify(report, null, 2);
}

function readContent(content: string | Uint8Array) {
  return readReportFile(createPickedFile(content));
}

describe('an ordinary file', () => {
  test('of version 1 gives every run unchanged, marked as imported', async () => {
    expect(await readContent(JSON.stringify(versionOneReport))).toMatchObject({
      runs: versionOneReport.runs.map((run) => ({ ...run, imported: true })),
    });
  });

  test('gets defaults for omitted optional fields', async () => {
    expect(await readContent(createJson())).toMatchObject({
      runs: [{ score: 7000, readMBs: null, throttled: false, workloadVersion: 1, imported: true }],
    });
  });

  test.each([
    ['a byte-order mark', `\uFEFF${createJson()}`],
    ['CRLF', createJson().replace(/\n/g, '\r\n')],
    ['tabs', createJson().replace(/ {2}/g, '\t')],
    ['unknown fields', createJson({ exportedBy: 'tool' }, { colour: 'red' })],
    ['unknown sections', createJson({ sections: ['benchmarks', 'camera'] })],
    ['other snapshot values', createJson({ snapshot: { battery: { health: 'Fine' }, net: { type: '5g' } } })],
    ['a test of an unknown kind', createJson({ tests: [{ test: 'speaker', result: 'unsure' }] })],
    ['a time-zone offset', createJson({}, { startedAt: '2027-01-02T13:30:00+05:30' })],
    ['an offset without a colon', createJson({}, { startedAt: '2027-01-02T03:00:00.000-0500' })],
    ['a space before the time', createJson({}, { startedAt: '2027-01-02 08:00:00Z' })],
    ['the same run twice', createJson({ runs: [MINIMAL_RUN, MINIMAL_RUN] })],
  ])('with %s gives the same result as the clean one', async (_, json) => {
    expect(await readContent(json)).toEqual(await readContent(createJson()));
  });

  test('keeps a label in any script', async () => {
    const deviceLabel = '小米 هاتف Телефон 📱';
    expect(await readContent(createJson({}, { deviceLabel }))).toMatchObject({ runs: [{ deviceLabel }] });
  });

  test('has its running runs skipped and counted', async () => {
    expect(await readContent(createJson({}, { status: 'running' }))).toEqual({
      isValid: true,
      runs: [],
      unfinishedCount: 1,
    });
  });
});

describe('a refusal', () => {
  test.each([
    ['an empty file', '', 'The file is empty.'],
    ['plain text', 'Battery: 80 %', 'The file is not JSON'],
    ['a truncated file', createJson().slice(0, -20), 'The file is not JSON'],
    ['UTF-16', Buffer.from(`\uFEFF${createJson()}`, 'utf16le'), 'The file is not UTF-8 text.'],
    [
      'Latin-1',
      Buffer.from(createJson({}, { deviceLabel: 'Téléphone' }), 'latin1'),
      'The file is not UTF-8 text.',
    ],
    ['UTF-16 without a mark', Buffer.from(createJson(), 'utf16le'), 'The file is not UTF-8 text.'],
    ['other JSON', '[1, 2]', 'not a CoreGauge report'],
    ['a newer version', '{ "version": 2 }', 'newer format (version 2)'],
    ['version 0', createJson({ version: 0 }), 'The field “version” is 0, but must be 1.'],
    ['a missing field', createJson({ runs: undefined }), 'The field “runs” is missing.'],
    [
      'a wrong type',
      createJson({}, { score: '7000' }),
      'The field “runs[0].score” is the text “7000”, but must be a number.',
    ],
    [
      'a negative score',
      createJson({}, { score: -5 }),
      'The field “runs[0].score” is -5, which is out of range.',
    ],
    ['an unknown kind', createJson({}, { kind: 'gpu' }), 'must be “cpu” or “storage” or “stress”.'],
    [
      'a time without a zone',
      createJson({}, { startedAt: '2027-01-02T08:00:00' }),
      'must be a time with its zone',
    ],
    ['an impossible date', createJson({}, { startedAt: '2027-02-30T08:00:00Z' }), '“runs[0].startedAt”'],
  ])('names the cause for %s', async (_, content, cause) => {
    expect(await readContent(content)).toEqual({ isValid: false, cause: expect.stringContaining(cause) });
  });

  test('for size comes before the file is read', async () => {
    const readBytes = jest.fn();
    const content = await readReportFile({ sizeBytes: 2_000_000_000, readBytes });
    expect(content).toEqual({ isValid: false, cause: 'The file is 2.0 GB, over the 10 MB limit.' });
    expect(readBytes).not.toHaveBeenCalled();
  });

  test('for size also applies when the provider reports none', async () => {
    const readBytes = jest.fn(async (maxByteCount) => new Uint8Array(maxByteCount));
    const content = await readReportFile({ sizeBytes: null, readBytes });
    expect(content).toEqual({ isValid: false, cause: 'The file is over the 10 MB limit.' });
    expect(readBytes).toHaveBeenCalledWith(10_000_001);
  });
});
