import { selectAddableRisks, useLibraryDraft } from './libraryDraft';
import { createDeck, createRisk } from '../testing/factories';

const { clearDraft, deleteRisk, loadRisks, moveRisk } = useLibraryDraft.getState();
const getRiskIds = () => useLibraryDraft.getState().risks.map(({ id }) => id);

afterEach(clearDraft);

test('a moved risk ends at the target index', () => {
  loadRisks(createDeck());

  moveRisk(0, 2);

  expect(getRiskIds()).toEqual(['risk-2', 'risk-3', 'risk-1']);
});

test('a refetched library does not overwrite edits', () => {
  loadRisks(createDeck());
  deleteRisk('risk-2');

  loadRisks(createDeck());

  expect(getRiskIds()).toEqual(['risk-1', 'risk-3']);
});

test('a candidate that repeats a title is left out with a warning', () => {
  expect(selectAddableRisks(createDeck(), [createRisk({ title: 'BUDGET OVERRUN' })])).toEqual({
    addableRisks: [],
    warnings: ['Skipped “BUDGET OVERRUN”. It is already in this library.'],
  });
});

test('a candidate past the limit is left out with a warning', () => {
  const candidates = [createRisk({ title: 'Flood' }), createRisk({ title: 'Fire' })];

  expect(selectAddableRisks(createDeck(999), candidates)).toMatchObject({
    addableRisks: [{ title: 'Flood' }],
    warnings: ['Skipped “Fire”. A library holds at most 1,000 risks.'],
  });
});
