import { getImportSettings } from './importSettings';
import { createImportPreview } from '../../testing/factories';

const WORKBOOK_PREVIEW = createImportPreview({
  sheets: ['Cover', 'Register'],
  sheetIndex: 1,
  columns: [
    { index: 0, letter: 'A', header: 'Risk', sample: 'Budget overrun' },
    { index: 1, letter: 'B', header: '', sample: 'Finance' },
  ],
});

function getLayout(label: string, index: number) {
  const setting = getImportSettings(WORKBOOK_PREVIEW).find(
    (candidate) => candidate.label === label,
  );
  return setting?.getLayout(index);
}

test('a plain list offers only the header row', () => {
  expect(getImportSettings(createImportPreview()).map(({ label }) => label)).toEqual(['Header']);
});

test('another sheet has its header and columns suggested again', () => {
  expect(getLayout('Sheet', 0)).toEqual({ sheetIndex: 0 });
});

test('another header row has its columns suggested again', () => {
  expect(getLayout('Header', 2)).toEqual({ sheetIndex: 1, headerRowIndex: 2 });
});

test('another column keeps the other choices', () => {
  expect(getLayout('Category', 1)).toEqual({
    sheetIndex: 1,
    headerRowIndex: 0,
    titleColumnIndex: 0,
    descriptionColumnIndex: -1,
    categoryColumnIndex: 1,
  });
});
